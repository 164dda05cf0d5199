import { formatAmount, type ProfitAndLoss } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { openScreen } from '@/navigation/navigate';
import { reportsText } from '@/text/reports';

export function CategorySection({ report: { from, to, expenses, expensesByCategory } }: { report: ProfitAndLoss }) {
    const [largestCategory] = expensesByCategory;
    if (!largestCategory) return null;
    return (
        <Section title={reportsText.byCategory} accessory={formatAmount(expenses)}>
            <View style={styles.rows}>
                {expensesByCategory.map(({ category, amount }) => (
                    <Tappable
                        key={category}
                        onPress={() => openScreen('Expenses', { from, to, category })}
                        style={styles.row}
                    >
                        <Inline>
                            <AppText numberOfLines={2} style={styles.category}>
                                {category}
                            </AppText>
                            <AppText variant="mono" maxFontSizeMultiplier={1.4}>
                                {formatAmount(amount)}
                            </AppText>
                            <Icon name="chevron-forward-outline" size={18} color="secondary" />
                        </Inline>
                        <View aria-hidden>
                            <ProgressBar
                                value={amount}
                                total={largestCategory.amount}
                                label={category}
                                color="violet"
                            />
                        </View>
                    </Tappable>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    rows: { paddingTop: theme.space.xs, paddingBottom: theme.space.sm },
    row: { gap: 6, paddingHorizontal: theme.space.lg, paddingVertical: 10 },
    category: { flex: 1, minWidth: 0 },
}));
