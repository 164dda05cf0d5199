import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;
/** A chart with more groups than this uses narrower gaps. */
const DENSE_GROUP_COUNT = 7;

export interface BarGroup {
    key: string;
    /** Shown under the bars. */
    label: string;
    /** A short figure shown under the label. */
    caption?: string;
    /** The label and its values in words, for screen readers: "January: $5,960.00". */
    description: string;
    /** One bar per series. Values at or below zero are drawn as a baseline. */
    bars: { value: number; color: ColorName }[];
    onPress?(): void;
}

function GroupColumn({ group, maxValue, isDense }: { group: BarGroup; maxValue: number; isDense: boolean }) {
    const content = (
        <>
            <View style={styles.plot(isDense)}>
                {group.bars.map(({ value, color }, seriesIndex) => (
                    <View
                        key={seriesIndex}
                        style={styles.bar(
                            Math.max(MIN_BAR_HEIGHT, Math.round((value / maxValue) * PLOT_HEIGHT)),
                            color,
                        )}
                    />
                ))}
            </View>
            <AppText variant="caption" color="secondary" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {group.label}
            </AppText>
            {group.caption ? (
                <AppText variant="captionStrong" align="center" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                    {group.caption}
                </AppText>
            ) : null}
        </>
    );
    return group.onPress ? (
        <Tappable aria-label={group.description} onPress={group.onPress} style={styles.column}>
            {content}
        </Tappable>
    ) : (
        <View accessible role="img" aria-label={group.description} style={styles.column}>
            {content}
        </View>
    );
}

/** Vertical bars on a shared scale that starts at zero. `label` names the chart for screen readers. */
export function BarChart({ label, groups }: { label: string; groups: BarGroup[] }) {
    const maxValue = Math.max(1, ...groups.flatMap(({ bars }) => bars.map(({ value }) => value)));
    const isDense = groups.length > DENSE_GROUP_COUNT;
    return (
        <View role="group" aria-label={label} style={styles.chart(isDense)}>
            {groups.map((group) => (
                <GroupColumn key={group.key} group={group} maxValue={maxValue} isDense={isDense} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    // The gap between groups is padding inside each column, so that it belongs to the tap target.
    chart: (isDense: boolean) => ({ flexDirection: 'row', marginHorizontal: isDense ? -2 : -6 }),
    column: { flex: 1 },
    plot: (isDense: boolean) => ({
        height: PLOT_HEIGHT,
        marginBottom: 6,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'center',
        gap: isDense ? 1 : theme.space.xs,
        paddingHorizontal: isDense ? 2 : 6,
    }),
    bar: (height: number, color: ColorName) => ({
        flex: 1,
        maxWidth: 72,
        height,
        borderTopLeftRadius: 6,
        borderTopRightRadius: 6,
        backgroundColor: theme.colors[color],
    }),
}));
