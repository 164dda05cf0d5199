import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { commonText } from '@/text/common';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Inline, Stack } from '../Stack';
import { confirmDiscard } from './dialogs';

export interface SheetProps {
    title: string;
    subtitle?: string;
    /** Shown beside the title, such as a badge. */
    accessory?: ReactNode;
    /** When true, closing asks before discarding input. */
    isDirty?: boolean;
    /** Must unmount the sheet. */
    onClose(): void;
    children: ReactNode;
}

export async function requestSheetClose({ isDirty, onClose }: Pick<SheetProps, 'isDirty' | 'onClose'>): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
}

export function SheetContent({ title, subtitle, accessory, children, ...closeProps }: SheetProps) {
    return (
        <Stack gap="lg" style={styles.content}>
            <Inline style={styles.header}>
                <View style={styles.summary}>
                    <View style={styles.titles}>
                        <AppText variant="title" role="heading" numberOfLines={3}>
                            {title}
                        </AppText>
                        {subtitle ? (
                            <AppText variant="detail" color="secondary">
                                {subtitle}
                            </AppText>
                        ) : null}
                    </View>
                    {accessory}
                </View>
                <IconButton
                    icon="close"
                    color="secondary"
                    label={commonText.close}
                    onPress={() => requestSheetClose(closeProps)}
                />
            </Inline>
            {children}
        </Stack>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    content: { paddingHorizontal: theme.space.lg, paddingBottom: runtime.insets.bottom + theme.space.xl },
    header: { alignItems: 'flex-start', paddingLeft: theme.space.xs, marginRight: -8, marginBottom: -4 },
    summary: {
        flex: 1,
        alignSelf: 'center',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: theme.space.sm,
    },
    // The accessory wraps under the titles where it would leave them less than this width.
    titles: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * runtime.fontScale },
}));
