import { describeExpense, formatDate } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useToday } from '@/hooks/useNow';
import { useReceiptUpload, type ReceiptDraft } from '@/sync/useReceiptUpload';
import { expensesText } from '@/text/expenses';
import { receiptsText } from '@/text/receipts';
import { buildExpenseFormValues, ExpenseFields } from '../expenses/ExpenseFields';
import { DocumentPreview } from './DocumentPreview';
import { ExpenseMatchSection } from './ExpenseMatchSection';
import { UploadProgress } from './UploadProgress';
import { useReceiptForm } from './useReceiptForm';

const REASON_TEXTS = { declined: receiptsText.manual.declined, no_reader: receiptsText.failures.no_reader };

export interface ManualEntry {
    /** A file that has not left the device. */
    draft?: ReceiptDraft;
    reason?: keyof typeof REASON_TEXTS;
}

export function ManualReceiptSheet({
    draft,
    reason,
    onSave,
    onClose,
}: ManualEntry & { onSave(): void; onClose(): void }) {
    const { uploadReceipt, abortUpload, progress } = useReceiptUpload();
    // Without a reader the user has declined nothing, and captured the file in order to store it.
    const [keepsCopy, setKeepsCopy] = useState(reason === 'no_reader');
    const { form, match } = useReceiptForm({
        defaultValues: buildExpenseFormValues({ date: useToday() }),
        async resolveReceiptId() {
            if (!draft || !keepsCopy) return undefined;
            await uploadReceipt(draft, { aiConsent: false });
            return draft.id;
        },
        onSave,
    });

    function cancelEntry(): void {
        abortUpload();
        onClose();
    }

    // Without a copy there is no receipt to match, so saving would record a likely match a second time.
    const existingExpense = match.duplicateExpense ?? (keepsCopy ? undefined : match.likelyExpense);
    return (
        <Sheet
            title={receiptsText.manual.title}
            subtitle={reason && REASON_TEXTS[reason]}
            isDirty={form.isDirty}
            onClose={cancelEntry}
        >
            {draft?.file.mimeType?.startsWith('image/') && (
                <DocumentPreview pages={[{ pageNumber: 1, uri: draft.file.uri }]} isCollapsible />
            )}
            <Section isPadded>
                <ExpenseFields control={form.control} amountLabel={expensesText.fields.total} hasTax />
            </Section>
            {draft && (
                <Section footer={receiptsText.manual.keepCopyFooter}>
                    <SwitchRow
                        title={receiptsText.manual.keepCopy}
                        isOn={keepsCopy}
                        isDisabled={form.isSubmitting}
                        onChange={setKeepsCopy}
                    />
                </Section>
            )}
            {keepsCopy && <ExpenseMatchSection match={match} />}
            {existingExpense && !form.isSubmitting && (
                <Callout
                    tone="amber"
                    icon="copy-outline"
                    title={receiptsText.review.duplicateTitle}
                    message={receiptsText.review.similarExpense(
                        describeExpense(existingExpense),
                        formatDate(existingExpense.date, 'monthDay'),
                    )}
                />
            )}
            <Callout message={form.formError} />
            {progress !== undefined && <UploadProgress progress={progress} />}
            <Button
                label={keepsCopy && match.selectedExpense ? receiptsText.match.submit : receiptsText.match.create}
                isBusy={form.isSubmitting}
                onPress={form.submit}
            />
        </Sheet>
    );
}
