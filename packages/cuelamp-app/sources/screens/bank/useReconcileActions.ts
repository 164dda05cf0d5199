import {
    bankTransactionExcludeEdit,
    bankTransactionMatchEdit,
    bankTransactionUnreconcileEdit,
    type MatchCandidate,
} from '@cuelamp/core';
import { showToast } from '@/components/overlays/toast';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { reconcileText } from '@/text/reconcile';

/** The edits of a bank transaction. Matching and excluding offer Undo. */
export function useReconcileActions() {
    const submitEdit = useSubmitEdit();

    function unreconcileTransaction(id: string): Promise<void> {
        return submitEdit(bankTransactionUnreconcileEdit, { id });
    }

    async function matchPair({ transaction: { id }, expense }: MatchCandidate): Promise<void> {
        await submitEdit(bankTransactionMatchEdit, { id, expenseId: expense.id });
        showToast(reconcileText.toasts.matched(expense.vendor), () => unreconcileTransaction(id));
    }

    async function excludeTransaction(id: string, resolution: 'transfer' | 'ignored'): Promise<void> {
        await submitEdit(bankTransactionExcludeEdit, { id, resolution });
        showToast(reconcileText.toasts[resolution], () => unreconcileTransaction(id));
    }

    return { matchPair, excludeTransaction, unreconcileTransaction };
}
