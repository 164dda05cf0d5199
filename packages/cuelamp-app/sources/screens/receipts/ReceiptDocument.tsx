import { memberList, type Receipt } from '@cuelamp/core';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecordsById } from '@/sync/useRecords';
import { receiptsText } from '@/text/receipts';
import { ReceiptPage } from './ReceiptPage';

const labels = receiptsText.document;

/** The rendered pages of a receipt. A phone starts with a small first page, so that the form stays in view. */
export function ReceiptDocument({ receipt }: { receipt: Receipt }) {
    const isWide = useIsWideLayout();
    const [isExpanded, setIsExpanded] = useState(false);
    const uploader = useRecordsById(memberList).get(receipt.uploadedBy);
    const { formatDayAndTime } = useTimeFormat();
    const isCompact = !isWide && !isExpanded;
    const pageCount = Math.max(...receipt.pageNumbers);

    return (
        <Section footer={uploader && receiptsText.addedBy(uploader.displayName, formatDayAndTime(receipt.uploadedAt))}>
            {(isCompact ? [1] : receipt.pageNumbers).map((pageNumber) => (
                <View key={pageNumber} style={styles.backdrop}>
                    <ReceiptPage receiptId={receipt.id} pageNumber={pageNumber} isCompact={isCompact} />
                    {pageCount > 1 && (
                        <AppText variant="caption" align="center" style={styles.pageLabel}>
                            {labels.pageOf(pageNumber, pageCount)}
                        </AppText>
                    )}
                </View>
            ))}
            {!isWide && (
                <View style={styles.expandButton}>
                    <IconButton
                        icon={isExpanded ? 'contract-outline' : 'expand-outline'}
                        size={20}
                        label={isExpanded ? labels.collapse : labels.expand}
                        onPress={() => setIsExpanded(!isExpanded)}
                    />
                </View>
            )}
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    backdrop: { backgroundColor: theme.colors.divider },
    pageLabel: { paddingVertical: theme.space.xs },
    expandButton: {
        position: 'absolute',
        top: theme.space.sm,
        right: theme.space.sm,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.card,
    },
}));
