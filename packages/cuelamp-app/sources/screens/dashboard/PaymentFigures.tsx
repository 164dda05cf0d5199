import { formatAmount, formatCompactAmount, formatDate, getMonthStartDate, paymentTotalsEndpoint } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { BarChart, type BarGroup } from '@/components/BarChart';
import { ReadState } from '@/components/ReadState';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useNow';
import { openScreen } from '@/navigation/navigate';
import { useEndpoint } from '@/sync/useEndpoint';
import { dashboardText } from '@/text/dashboard';
import { getMonthPeriod, usePeriodPayments } from '../money/usePeriodPayments';
import { FigureCard } from './FigureCards';

const CHART_MONTH_COUNT = 6;

export function PaymentFigures() {
    const currentMonth = getMonthPeriod(useToday());
    const firstMonth = getMonthStartDate(currentMonth.from, 1 - CHART_MONTH_COUNT);
    const { total: currentTotal } = usePeriodPayments(currentMonth);
    const totals = useEndpoint(paymentTotalsEndpoint, { from: firstMonth, to: currentMonth.to });

    function buildBarGroup(month: string): BarGroup {
        const isCurrent = month === currentMonth.from;
        const serverAmount = totals.data?.months.find((total) => total.month === month)?.amount ?? 0;
        const amount = isCurrent ? (currentTotal ?? serverAmount) : serverAmount;
        return {
            key: month,
            label: formatDate(month, 'shortMonth'),
            caption: formatCompactAmount(amount),
            description: `${formatDate(month, 'monthYear')}: ${formatAmount(amount)}`,
            bars: [{ value: amount, color: isCurrent ? 'green' : 'divider' }],
            onPress: () => openScreen('Payments', getMonthPeriod(month)),
        };
    }
    const months = Array.from({ length: CHART_MONTH_COUNT }, (_, index) => getMonthStartDate(firstMonth, index));
    const hasPayments = Boolean(currentTotal || totals.data?.months.length);

    return (
        <Section title={dashboardText.payments}>
            <FigureCard
                label={dashboardText.receivedIn(formatDate(currentMonth.from, 'month'))}
                figure={formatAmount(currentTotal ?? 0)}
                isKnown={currentTotal !== undefined}
                onPress={() => openScreen('Payments', currentMonth)}
            />
            <ReadState reads={[totals]}>
                <View style={styles.chart}>
                    {hasPayments ? (
                        <BarChart label={dashboardText.chartLabel} groups={months.map(buildBarGroup)} />
                    ) : (
                        <AppText variant="detail" color="secondary">
                            {dashboardText.noPayments}
                        </AppText>
                    )}
                </View>
            </ReadState>
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    chart: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.lg },
}));
