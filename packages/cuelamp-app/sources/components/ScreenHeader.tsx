import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { goBack } from '@/navigation/navigate';
import { commonText } from '@/text/common';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { ConnectionStatus } from './ConnectionStatus';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Stack';

export interface ScreenHeaderProps {
    title: string;
    subtitle?: string;
    /** At most two icon buttons. */
    actions?: ReactNode;
    /** Controls that stay under the title while the content scrolls. */
    toolbar?: ReactNode;
}

const backButton = <IconButton icon="chevron-back" label={commonText.back} onPress={goBack} />;

export function CompactHeader({
    title,
    subtitle,
    actions,
    toolbar,
    hasBackButton,
}: ScreenHeaderProps & { hasBackButton: boolean }) {
    return (
        <View style={styles.compactHeader}>
            <View style={styles.compactBar}>
                <View style={styles.side(Boolean(actions))}>
                    {hasBackButton ? (
                        backButton
                    ) : (
                        <View style={styles.mark}>
                            <BrandMark size={26} />
                        </View>
                    )}
                </View>
                <View style={styles.compactTitles}>
                    <AppText
                        variant="strong"
                        role="heading"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.4}
                        style={styles.compactTitle}
                    >
                        {title}
                    </AppText>
                    <View style={styles.compactTitle}>
                        <ConnectionStatus subtitle={subtitle} />
                    </View>
                </View>
                <View style={[styles.side(Boolean(actions)), styles.endSide]}>{actions}</View>
            </View>
            {toolbar ? (
                <Stack gap="sm" style={styles.compactToolbar}>
                    {toolbar}
                </Stack>
            ) : null}
        </View>
    );
}

export function WideHeader({
    title,
    subtitle,
    actions,
    toolbar,
    hasBackButton,
}: ScreenHeaderProps & { hasBackButton: boolean }) {
    return (
        <Stack gap="sm" style={styles.wideHeader}>
            <Inline gap="xs" style={styles.wideBar}>
                {hasBackButton && backButton}
                <View style={styles.wideTitles}>
                    <AppText variant="figure" role="heading" numberOfLines={1}>
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText color="secondary" numberOfLines={1}>
                            {subtitle}
                        </AppText>
                    ) : null}
                </View>
                {actions}
            </Inline>
            {toolbar}
        </Stack>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    compactHeader: {
        paddingTop: runtime.insets.top,
        paddingLeft: runtime.insets.left,
        paddingRight: runtime.insets.right,
        backgroundColor: theme.colors.card,
    },
    compactBar: { flexDirection: 'row', alignItems: 'center', minHeight: 54, paddingHorizontal: theme.space.xs },
    // Both sides are equally wide, so that the title stays centered.
    side: (hasActions: boolean) => ({ width: (hasActions ? 2 : 1) * theme.size.touchTarget, flexDirection: 'row' }),
    endSide: { justifyContent: 'flex-end' },
    mark: { paddingLeft: theme.space.md },
    compactTitles: { flex: 1, alignItems: 'center' },
    compactTitle: { maxWidth: '100%' },
    compactToolbar: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.md },
    wideHeader: { paddingTop: runtime.insets.top + theme.space.xl },
    wideBar: { minHeight: theme.size.touchTarget },
    wideTitles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: theme.space.md },
}));
