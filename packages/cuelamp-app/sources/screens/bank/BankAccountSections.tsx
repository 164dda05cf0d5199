import {
    bankAccountList,
    canReadBankTransactions,
    formatAmount,
    formatBankAccountLabel,
    sumCents,
    type BankAccount,
    type BankConnection,
} from '@cuelamp/core';
import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { bankText } from '@/text/bank';

function InstitutionSection({ institution, accounts }: { institution: string; accounts: BankAccount[] }) {
    const { formatDayAndTime } = useTimeFormat();
    const canOpen = canReadBankTransactions(useMembership());
    return (
        <Section title={institution} accessory={formatAmount(sumCents(accounts.map(({ balance }) => balance)))}>
            {accounts.map((account) => (
                <Row
                    key={account.id}
                    title={formatBankAccountLabel(account)}
                    subtitle={bankText.balanceTime(formatDayAndTime(account.lastSync))}
                    figure={formatAmount(account.balance)}
                    onPress={canOpen ? () => openScreen('BankTransactions', { accountId: account.id }) : undefined}
                />
            ))}
        </Section>
    );
}

export function BankAccountSections({ connection }: { connection: BankConnection }) {
    const accounts = useRecords(bankAccountList, {});
    const institutions = [...new Set(accounts.items.map(({ institution }) => institution))].sort();
    return (
        <ReadState reads={[accounts]}>
            {institutions.length === 0 && connection.status === 'connected' && (
                <EmptyState icon="business-outline" {...bankText.noAccounts} />
            )}
            {institutions.map((institution) => (
                <InstitutionSection
                    key={institution}
                    institution={institution}
                    accounts={accounts.items.filter((account) => account.institution === institution)}
                />
            ))}
        </ReadState>
    );
}
