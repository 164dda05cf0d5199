import { formatAmount, formatDate, type BankTransaction } from '@cuelamp/core';
import { Row, type RowProps } from '@/components/Row';
import { joinDetails } from '@/text/joinDetails';

/** A debit has no sign, like the expense that it is compared with. A deposit has a plus. */
export function formatTransactionAmount({ amount }: BankTransaction): string {
    return amount > 0 ? `+${formatAmount(amount)}` : formatAmount(-amount);
}

export function TransactionRow({ transaction, ...rowProps }: { transaction: BankTransaction } & Partial<RowProps>) {
    return (
        <Row
            title={transaction.description}
            subtitle={joinDetails(formatDate(transaction.date, 'monthDay'), transaction.accountLabel)}
            figure={formatTransactionAmount(transaction)}
            figureColor={transaction.amount > 0 ? 'green' : 'text'}
            {...rowProps}
        />
    );
}
