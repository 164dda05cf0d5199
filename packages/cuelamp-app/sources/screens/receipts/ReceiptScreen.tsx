import {
    getReceiptFileName,
    idSchema,
    memberList,
    receiptDeleteEdit,
    receiptFileDownload,
    receiptType,
    type Receipt,
} from '@cuelamp/core';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { useAction } from '@/hooks/useAction';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useShareDownload } from '@/sync/useEndpoint';
import { useReceiptPages } from '@/sync/useReceiptPages';
import { useRecord, useRecordsById } from '@/sync/useRecords';
import { receiptsText } from '@/text/receipts';
import { DeleteSection } from '../expenses/DeleteSection';
import { DocumentPreview } from './DocumentPreview';
import { MatchedExpenseSection } from './MatchedExpenseSection';
import { ReceiptReview } from './ReceiptReview';

/** The result of a read normally arrives as a live event. Polling covers a network that blocks sockets. */
const STATUS_POLL_INTERVAL_MS = 3000;

function ShareButton({ receipt }: { receipt: Receipt }) {
    const shareDownload = useShareDownload();
    const [shareOriginal, isSharing] = useAction(() =>
        shareDownload(receiptFileDownload, { id: receipt.id }, getReceiptFileName(receipt)),
    );
    return (
        <IconButton
            icon="share-outline"
            label={receiptsText.document.share}
            isBusy={isSharing}
            onPress={shareOriginal}
        />
    );
}

function ReceiptDocument({ receipt, isCollapsible }: { receipt: Receipt; isCollapsible: boolean }) {
    const pages = useReceiptPages(receipt);
    const uploader = useRecordsById(memberList).get(receipt.uploadedBy);
    const { formatDayAndTime } = useTimeFormat();
    const footer = uploader && receiptsText.addedBy(uploader.displayName, formatDayAndTime(receipt.uploadedAt));
    return <DocumentPreview pages={pages} isCollapsible={isCollapsible} footer={footer} />;
}

export function ReceiptScreen({ id }: { id: string }) {
    const read = useRecord(receiptType, idSchema.safeParse(id).data);
    const { record: receipt, refetch } = read;
    const isWide = useIsWideLayout();

    const isReading = receipt?.status === 'reading';
    useEffect(() => {
        if (!isReading) return;
        const timer = setInterval(() => refetch(), STATUS_POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isReading, refetch]);

    if (!receipt) {
        return (
            <Screen title={receiptsText.receipt}>
                <ReadState reads={[read]}>
                    <EmptyState icon="receipt-outline" {...receiptsText.missing} />
                </ReadState>
            </Screen>
        );
    }
    return (
        <Screen
            title={receipt.expenseId ? receiptsText.receipt : receiptsText.review.title}
            actions={<ShareButton receipt={receipt} />}
        >
            <Stack gap="lg" style={isWide && styles.columns}>
                <Stack style={isWide && styles.column}>
                    <ReceiptDocument receipt={receipt} isCollapsible={!isWide && !receipt.expenseId} />
                </Stack>
                <Stack gap="lg" style={isWide && styles.column}>
                    {receipt.expenseId ? (
                        <MatchedExpenseSection receiptId={receipt.id} expenseId={receipt.expenseId} />
                    ) : (
                        <ReceiptReview key={receipt.id} receipt={receipt} />
                    )}
                    <DeleteSection edit={receiptDeleteEdit} id={receipt.id} {...receiptsText.delete} />
                </Stack>
            </Stack>
        </Screen>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', alignItems: 'flex-start' },
    column: { flex: 1 },
});
