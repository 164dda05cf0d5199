import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import type { DocumentPage } from '@/sync/useReceiptPages';
import { receiptsText } from '@/text/receipts';
import { PageImage } from './PageImage';

const labels = receiptsText.document;

interface DocumentPreviewProps {
    pages: DocumentPage[];
    /** Starts as a small first page with a button that expands it, so that a form below stays in view. */
    isCollapsible: boolean;
    /** Shown under the expanded pages. */
    footer?: string;
}

export function DocumentPreview({ pages, isCollapsible, footer }: DocumentPreviewProps) {
    const [isExpanded, setIsExpanded] = useState(false);
    const isCompact = isCollapsible && !isExpanded;
    const pageCount = pages.at(-1)?.pageNumber ?? 0;

    return (
        <Section footer={isCompact ? undefined : footer}>
            {(isCompact ? pages.slice(0, 1) : pages).map((page) => (
                <View key={page.uri} style={styles.backdrop}>
                    <PageImage {...page} isCompact={isCompact} />
                    {pageCount > 1 && (
                        <AppText variant="caption" align="center" style={styles.pageLabel}>
                            {labels.pageOf(page.pageNumber, pageCount)}
                        </AppText>
                    )}
                </View>
            ))}
            {isCollapsible && (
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
