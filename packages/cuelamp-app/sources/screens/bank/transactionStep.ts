import type { BankTransaction } from '@cuelamp/core';

/** The props of a sheet that replaces `TransactionSheet` for one step. */
export interface TransactionStepProps {
    transaction: BankTransaction;
    /** Returns to the transaction's details. */
    onCancel(): void;
    /** The transaction has been reconciled. */
    onDone(): void;
}
