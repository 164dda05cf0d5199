import { canViewMoneyTotals, CASH_BASIS_NOTE, formatAmount, type ProfitAndLoss } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { reportsText } from '@/text/reports';

export function IncomeSection({ report: { from, to, income, paymentsReceived, salesTax } }: { report: ProfitAndLoss }) {
    const canOpenPayments = canViewMoneyTotals(useMembership());
    return (
        <Section title={reportsText.income} accessory={formatAmount(income)} footer={CASH_BASIS_NOTE}>
            <Row
                title={reportsText.paymentsReceived}
                figure={formatAmount(paymentsReceived)}
                onPress={canOpenPayments ? () => openScreen('Payments', { from, to }) : undefined}
            />
            {salesTax > 0 && <Row title={reportsText.salesTax} figure={formatAmount(-salesTax)} />}
        </Section>
    );
}
