import {
    describeExpense,
    findDuplicateReceipt,
    formatDecimalAmount,
    getForeignCurrency,
    receiptList,
    receiptReadEdit,
    type Expense,
    type Receipt,
} from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Spinner } from '@/components/Spinner';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';
import { receiptsText } from '@/text/receipts';
import { useReceiptConsent } from './useReceiptConsent';

const labels = receiptsText.review;

export function ReadStatusNotice({ receipt }: { receipt: Receipt }) {
    const submitEdit = useSubmitEdit();
    const { consent, requestConsent } = useReceiptConsent();
    const [retryRead, isRetrying] = useAction(async () => {
        if ((await requestConsent()) === 'granted')
            await submitEdit(receiptReadEdit, { id: receipt.id, aiConsent: true });
    });

    if (receipt.status === 'reading') {
        return <Callout tone="blue" icon="scan-outline" {...receiptsText.reading} action={<Spinner color="blue" />} />;
    }
    if (!receipt.failure) return null;
    const retryButton = <Button variant="link" label={commonText.retry} isBusy={isRetrying} onPress={retryRead} />;
    return (
        <Callout
            tone="amber"
            title={receiptsText.failureTitle}
            message={receiptsText.failures[receipt.failure]}
            action={consent.data?.readerName ? retryButton : undefined}
        />
    );
}

/** Points out extracted values that must not be saved as they are. */
export function ExtractionNotices({ receipt: { extracted, reviewed } }: { receipt: Receipt }) {
    if (!extracted || reviewed) return null;
    const currency = getForeignCurrency({ extracted });
    const total = extracted.total === null ? undefined : formatDecimalAmount(extracted.total);
    return (
        <>
            {currency !== undefined && (
                <Callout
                    tone="amber"
                    icon="globe-outline"
                    title={labels.currencyTitle(currency, total)}
                    message={labels.currencyMessage}
                />
            )}
            {extracted.date === null && <Callout tone="amber" icon="calendar-outline" message={labels.missingDate} />}
        </>
    );
}

function describeDuplicate(receipt: Receipt, otherReceipt: Receipt | undefined, expense: Expense | undefined) {
    if (expense?.receiptId)
        return { receiptId: expense.receiptId, message: labels.duplicateExpense(describeExpense(expense)) };
    if (!otherReceipt) return undefined;
    return {
        receiptId: otherReceipt.id,
        message: otherReceipt.fileHash === receipt.fileHash ? labels.sameFile : labels.samePurchase,
    };
}

export function DuplicateNotice({ receipt, duplicateExpense }: { receipt: Receipt; duplicateExpense?: Expense }) {
    const sameFileReceipts = useRecords(receiptList, { fileHash: receipt.fileHash }).items;
    const unmatchedReceipts = useRecords(receiptList, { matched: false }).items;
    const otherReceipt = findDuplicateReceipt(receipt, [...sameFileReceipts, ...unmatchedReceipts]);
    const duplicate = describeDuplicate(receipt, otherReceipt, duplicateExpense);
    if (!duplicate) return null;
    return (
        <Callout
            tone="amber"
            icon="copy-outline"
            title={labels.duplicateTitle}
            message={duplicate.message}
            action={
                <Button
                    variant="link"
                    label={labels.view}
                    onPress={() => openScreen('Receipt', { id: duplicate.receiptId })}
                />
            }
        />
    );
}
