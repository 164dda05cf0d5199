import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import type { ChoiceProps } from './SegmentedControl';
import { Tappable } from './Tappable';

/** Any number of options as pills. They wrap, or with `isScrollable` stay on one line. */
export function ChipGroup<Value>({
    label,
    options,
    value,
    onChange,
    isScrollable = false,
}: ChoiceProps<Value> & { isScrollable?: boolean }) {
    const chips = (
        <View role="radiogroup" aria-label={label} style={styles.group(isScrollable)}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Tappable
                        key={String(option.value)}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={styles.chip(isSelected)}>
                            <AppText
                                variant="detailStrong"
                                color={isSelected ? 'inverse' : 'text'}
                                align="center"
                                numberOfLines={1}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
    if (!isScrollable) return chips;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            {chips}
        </ScrollView>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    scroller: { flexGrow: 0 },
    group: (isScrollable: boolean) => ({
        flexDirection: 'row',
        flexWrap: isScrollable ? 'nowrap' : 'wrap',
        columnGap: theme.space.sm,
    }),
    target: {
        flexShrink: 1,
        justifyContent: 'center',
        maxWidth: 240 * runtime.fontScale,
        paddingVertical: theme.space.xs,
    },
    chip: (isSelected: boolean) => ({
        paddingVertical: 9,
        paddingHorizontal: 14,
        borderRadius: theme.radius.pill,
        backgroundColor: isSelected ? theme.colors.text : theme.colors.divider,
    }),
}));
