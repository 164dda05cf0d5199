import { updateRecord, type Change } from '../../records/changes';
import { findRecord, type Reading } from '../../records/reads';
import { bankTransactionType, UNRECONCILED_FIELDS } from './bankTransaction';

/** Returns the changes that unmatch the expense's bank transaction. The caller deletes or updates the expense. */
export function* releaseBankTransaction(expense: { bankTxnId: string | null }): Reading<Change[]> {
    if (expense.bankTxnId === null) return [];
    const transaction = yield* findRecord(bankTransactionType, expense.bankTxnId);
    return transaction ? [updateRecord(bankTransactionType, transaction, UNRECONCILED_FIELDS)] : [];
}
