import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAction } from '@/hooks/useAction';
import { commonText } from '@/text/common';
import { Button } from './Button';
import { ContentColumn } from './ContentColumn';
import { PauseWhileHidden } from './PauseWhileHidden';
import { ScreenFrame, type ScreenProps } from './Screen';
import { SectionHeading } from './Section';

export interface ListSection<Element> {
    key: string;
    title?: string;
    accessory?: string;
    items: Element[];
}

type ListEntry<Element> =
    | { type: 'heading'; key: string; section: ListSection<Element> }
    | { type: 'row'; key: string; element: Element; isFirst: boolean; isLast: boolean };

interface ListScreenProps<Element> extends Omit<ScreenProps, 'children' | 'isFullWidth'> {
    /** A section without items is not shown. */
    sections: ListSection<Element>[];
    renderRow(element: Element): ReactElement;
    /** Scrolls with the list, above the first section. */
    header?: ReactNode;
    /** Shown when there are no rows. Usually a `ReadState` around an `EmptyState`. */
    empty?: ReactNode;
    /** A paged `useRecords` result. */
    paging?: { hasNextPage: boolean; fetchNextPage(): Promise<void> };
    /** Sheets. */
    children?: ReactNode;
}

function flattenSections<Element extends { id: string }>(sections: ListSection<Element>[]): ListEntry<Element>[] {
    return sections
        .filter(({ items }) => items.length > 0)
        .flatMap((section): ListEntry<Element>[] => [
            { type: 'heading', key: section.key, section },
            ...section.items.map((element, index): ListEntry<Element> => ({
                type: 'row',
                key: `${section.key}/${element.id}`,
                element,
                isFirst: index === 0,
                isLast: index === section.items.length - 1,
            })),
        ]);
}

/** A workspace screen for a long list. It looks like a `Screen` of sections but renders only the visible rows. */
export function ListScreen<Element extends { id: string }>({
    sections,
    renderRow,
    header,
    empty,
    paging,
    children,
    ...screenProps
}: ListScreenProps<Element>) {
    const entries = useMemo(() => flattenSections(sections), [sections]);
    const [fetchNextPage, isFetchingNextPage] = useAction(async () => paging?.fetchNextPage());

    function renderEntry({ item: entry }: { item: ListEntry<Element> }) {
        if (entry.type === 'heading') {
            const { title, accessory } = entry.section;
            return (
                <ContentColumn style={styles.block}>
                    {title ? <SectionHeading title={title} accessory={accessory} /> : null}
                </ContentColumn>
            );
        }
        return (
            <ContentColumn>
                <View style={styles.cardSlice(entry.isFirst, entry.isLast)}>
                    <View style={entry.isFirst && styles.firstRow}>{renderRow(entry.element)}</View>
                </View>
            </ContentColumn>
        );
    }

    return (
        <ScreenFrame {...screenProps}>
            <PauseWhileHidden>
                <FlashList
                    data={entries}
                    renderItem={renderEntry}
                    keyExtractor={(entry) => entry.key}
                    getItemType={(entry) => entry.type}
                    tabIndex={0}
                    maintainVisibleContentPosition={{ disabled: true }}
                    keyboardShouldPersistTaps="handled"
                    automaticallyAdjustKeyboardInsets
                    // react-native-web would blur the search field on any scroll.
                    keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
                    // A failed automatic fetch is ignored: the button below retries and reports the error.
                    onEndReached={() => paging?.fetchNextPage().catch(() => undefined)}
                    ListHeaderComponent={header ? <ContentColumn style={styles.block}>{header}</ContentColumn> : null}
                    ListFooterComponent={
                        <ContentColumn style={[styles.block, styles.footer]}>
                            {entries.length === 0 && empty}
                            {paging?.hasNextPage && (
                                <Button
                                    variant="secondary"
                                    label={commonText.showMore}
                                    isBusy={isFetchingNextPage}
                                    onPress={fetchNextPage}
                                />
                            )}
                        </ContentColumn>
                    }
                />
            </PauseWhileHidden>
            {children}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme) => ({
    block: { gap: theme.space.lg, paddingTop: theme.space.lg },
    footer: { paddingBottom: theme.space.xxl },
    cardSlice: (isFirst: boolean, isLast: boolean) => ({
        overflow: 'hidden',
        backgroundColor: theme.colors.card,
        borderTopLeftRadius: isFirst ? theme.radius.card : 0,
        borderTopRightRadius: isFirst ? theme.radius.card : 0,
        borderBottomLeftRadius: isLast ? theme.radius.card : 0,
        borderBottomRightRadius: isLast ? theme.radius.card : 0,
    }),
    firstRow: { marginTop: -1 },
}));
