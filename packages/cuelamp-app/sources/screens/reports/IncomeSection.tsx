import { CASH_BASIS_NOTE, formatAmount, type ProfitAndLoss } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { reportsText } from '@/text/reports';

export function IncomeSection({ report: { income, paymentsReceived, salesTax } }: { report: ProfitAndLoss }) {
    return (
        <Section title={reportsText.income} accessory={formatAmount(income)} footer={CASH_BASIS_NOTE}>
            <Row title={reportsText.paymentsReceived} figure={formatAmount(paymentsReceived)} />
            {salesTax > 0 && <Row title={reportsText.salesTax} figure={formatAmount(-salesTax)} />}
        </Section>
    );
}
