import { receiptMatchEdit } from '@cuelamp/core';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { useReceiptUpload } from '@/sync/useReceiptUpload';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { expensesText } from '@/text/expenses';
import { receiptsText } from '@/text/receipts';
import { CaptureCard } from './CaptureCard';
import { useReceiptCapture } from './useReceiptCapture';

/** Stores a file for an existing expense. Its details are already known, so it is not read. */
export function AttachReceiptSheet({ expenseId, onClose }: { expenseId: string; onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const upload = useReceiptUpload();
    const capture = useReceiptCapture(upload, async (draft) => {
        await upload.uploadReceipt(draft, { aiConsent: false });
        await submitEdit(receiptMatchEdit, { id: draft.id, expenseId });
        showToast(receiptsText.match.done);
        onClose();
    });

    function cancelAttachment(): void {
        capture.cancelUpload();
        onClose();
    }

    return (
        <Sheet
            title={expensesText.detail.attachReceipt}
            subtitle={expensesText.detail.attachFooter}
            isDirty={capture.state.status === 'processing'}
            onClose={cancelAttachment}
        >
            <CaptureCard capture={capture} />
        </Sheet>
    );
}
