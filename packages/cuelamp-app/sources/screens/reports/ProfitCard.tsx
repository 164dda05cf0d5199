import {
    formatAmount,
    formatDate,
    formatReportPeriod,
    splitReportPeriod,
    sumReportDays,
    type ProfitAndLoss,
    type ReportPeriod,
    type ReportUnit,
} from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { BarChart, type BarGroup } from '@/components/BarChart';
import { Dot } from '@/components/Dot';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { setScreenParams } from '@/navigation/navigate';
import { reportsText } from '@/text/reports';
import type { ColorName } from '@/theme';

/** "8–14" for a week, "Jan" for a month, and "J" where twelve months share the width of a phone. */
function formatAxisLabel({ from, to }: ReportPeriod, unit: ReportUnit, isWide: boolean): string {
    if (unit === 'month') return [...new Set([from, to])].map((date) => new Date(date).getUTCDate()).join('–');
    const monthName = formatDate(from, 'shortMonth');
    return unit === 'year' && !isWide ? monthName.charAt(0) : monthName;
}

function buildBarGroups(report: ProfitAndLoss, unit: ReportUnit, isWide: boolean): BarGroup[] {
    const hasTappableMonths = unit === 'quarter' || (unit === 'year' && isWide);
    return splitReportPeriod(report, unit === 'month' ? 'week' : 'month').map((part) => {
        const totals = sumReportDays(report.days, part);
        const openMonth = () => setScreenParams<'Reports'>({ unit: 'month', date: part.from });
        return {
            key: part.from,
            label: formatAxisLabel(part, unit, isWide),
            description: reportsText.chartGroup(formatReportPeriod(part), totals),
            bars: [
                { value: totals.income, color: totals.income > 0 ? 'green' : 'divider' },
                { value: totals.expenses, color: totals.expenses > 0 ? 'violet' : 'divider' },
            ],
            onPress: hasTappableMonths && totals.income + totals.expenses > 0 ? openMonth : undefined,
        };
    });
}

function LegendEntry({ color, label, amount }: { color: ColorName; label: string; amount: number }) {
    return (
        <Inline gap="xs">
            <Dot color={color} size={8} />
            <AppText variant="detail" color="secondary">{`${label} ${formatAmount(amount)}`}</AppText>
        </Inline>
    );
}

export function ProfitCard({ report, unit }: { report: ProfitAndLoss; unit: ReportUnit }) {
    const groups = buildBarGroups(report, unit, useIsWideLayout());
    return (
        <Section isPadded>
            <View>
                <Inline isSpread>
                    <AppText variant="detail" color="secondary">
                        {report.profit < 0 ? reportsText.loss : reportsText.profit}
                    </AppText>
                    <AppText variant="caption" color="secondary">
                        {reportsText.cashBasis}
                    </AppText>
                </Inline>
                <AppText variant="figure">{formatAmount(report.profit)}</AppText>
                <View style={styles.legend}>
                    <LegendEntry color="green" label={reportsText.income} amount={report.income} />
                    <LegendEntry color="violet" label={reportsText.expenses} amount={report.expenses} />
                </View>
            </View>
            <BarChart label={reportsText.chart} groups={groups} />
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.md },
}));
