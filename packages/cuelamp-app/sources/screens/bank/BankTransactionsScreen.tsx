import {
    bankTransactionList,
    formatDate,
    getMonthStartDate,
    idSchema,
    searchSchema,
    type BankTransaction,
} from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListScreen, type ListSection } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { SearchField } from '@/components/SearchField';
import type { ScreenParams } from '@/navigation/appArea';
import { useRecords } from '@/sync/useRecords';
import { reconcileText } from '@/text/reconcile';
import { NoTransactionsState } from './NoTransactionsState';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';
import { getTransactionStatus, STATUS_APPEARANCES } from './transactionStatus';

function buildMonthSections(transactions: BankTransaction[]): ListSection<BankTransaction>[] {
    const months = new Set(transactions.map(({ date }) => getMonthStartDate(date)));
    return [...months].map((month) => ({
        key: month,
        title: formatDate(month, 'monthYear'),
        items: transactions.filter(({ date }) => getMonthStartDate(date) === month),
    }));
}

function StatusIcon({ transaction }: { transaction: BankTransaction }) {
    const status = getTransactionStatus(transaction);
    const { icon, tone } = STATUS_APPEARANCES[status];
    return <Icon name={icon} color={tone} label={reconcileText.status[status]} />;
}

export function BankTransactionsScreen(params: ScreenParams['BankTransactions']) {
    const [searchText, setSearchText] = useState('');
    const [openTransactionId, setOpenTransactionId] = useState<string>();
    const accountId = idSchema.safeParse(params.accountId).data;
    const search = searchSchema.safeParse(searchText).data || undefined;
    const transactions = useRecords(bankTransactionList, { accountId, search }, { isPaged: true });

    return (
        <ListScreen
            title={reconcileText.list.title}
            subtitle={accountId && transactions.items[0]?.accountLabel}
            toolbar={<SearchField label={reconcileText.list.search} value={searchText} onChange={setSearchText} />}
            sections={buildMonthSections(transactions.items)}
            paging={transactions}
            renderRow={(transaction) => (
                <TransactionRow
                    transaction={transaction}
                    leading={<StatusIcon transaction={transaction} />}
                    isPending={transactions.isPending(transaction.id)}
                    hasChevron={false}
                    onPress={() => setOpenTransactionId(transaction.id)}
                />
            )}
            empty={
                <ReadState reads={[transactions]}>
                    {search ? (
                        <EmptyState icon="search-outline" {...reconcileText.list.noResults} />
                    ) : (
                        <NoTransactionsState />
                    )}
                </ReadState>
            }
        >
            {openTransactionId !== undefined && (
                <TransactionSheet id={openTransactionId} onClose={() => setOpenTransactionId(undefined)} />
            )}
        </ListScreen>
    );
}
