import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface ChoiceProps<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value | undefined;
    onChange(value: Value): void;
}

/** Two to four options of equal width. */
export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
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
                        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                            <AppText
                                variant={isSelected ? 'detailStrong' : 'detail'}
                                color={isSelected ? 'inverse' : 'secondary'}
                                align="center"
                                maxFontSizeMultiplier={1.4}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: {
        flexDirection: 'row',
        borderRadius: 12,
        backgroundColor: theme.colors.fill,
        borderWidth: 1,
        borderColor: theme.colors.divider,
    },
    target: { flex: 1, padding: 3 },
    segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: theme.space.xs, borderRadius: 9 },
    selectedSegment: { backgroundColor: theme.colors.text },
}));
