import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SectionHeading } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { useConnectionState } from '@/sync/useSyncState';
import { commonText } from '@/text/common';
import type { ColorName } from '@/theme';

const UNKNOWN_FIGURE = '–';

interface FigureProps {
    label: string;
    figure: string;
    /** False while only some of the records behind the figure are cached. */
    isKnown: boolean;
    color?: ColorName;
    caption?: string;
    onPress(): void;
}

/** A figure that opens the list behind it. */
export function FigureCard({ label, figure, isKnown, color, caption, onPress }: FigureProps) {
    const unknownCaption = useConnectionState().status === 'offline' ? commonText.needsInternet : UNKNOWN_FIGURE;
    return (
        <Tappable onPress={onPress} style={styles.card}>
            <Inline isSpread>
                <AppText variant="detail" color="secondary">
                    {label}
                </AppText>
                <Icon name="chevron-forward-outline" size={16} color="secondary" />
            </Inline>
            <AppText variant="figure" color={color}>
                {isKnown ? figure : UNKNOWN_FIGURE}
            </AppText>
            {caption ? (
                <AppText variant="detail" color="secondary">
                    {isKnown ? caption : unknownCaption}
                </AppText>
            ) : null}
        </Tappable>
    );
}

/** Two cards of equal width, stacked where a figure needs more than half of the row. */
export function FigureCardPair({
    title,
    children: [first, second],
}: {
    title: string;
    children: [ReactNode, ReactNode];
}) {
    return (
        <View>
            <SectionHeading title={title} />
            <View style={styles.pair}>
                <View style={styles.half}>{first}</View>
                <View style={styles.half}>{second}</View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { flexGrow: 1, padding: theme.space.lg, borderRadius: theme.radius.card, backgroundColor: theme.colors.card },
    pair: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.space.md / 2 },
    half: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: theme.space.md / 2 },
}));
