import { updateRecordIfLatest, type Change } from '../../records/changes';
import { Refusal } from '../../refusal';
import { bankTransactionType, type BankTransaction } from './bankTransaction';

/** Returns the change that reconciles `transaction`. Refuses a deposit and a debit that is already reconciled. */
export function resolveBankTransaction(
    transaction: BankTransaction,
    outcome: Pick<BankTransaction, 'resolution' | 'expenseId'>,
    editedAt: string,
): Change {
    if (transaction.amount >= 0) throw new Refusal('not_a_debit', 'Only money that left an account is reconciled.');
    if (transaction.reconciled) {
        throw new Refusal('transaction_already_reconciled', 'This bank transaction has already been reconciled.');
    }
    return updateRecordIfLatest(bankTransactionType, transaction, { ...outcome, reconciled: true }, editedAt);
}
