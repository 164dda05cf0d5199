import { getComparisonPeriod, profitAndLossEndpoint, type ProfitAndLoss } from '@cuelamp/core';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useEndpoint } from '@/sync/useEndpoint';
import { reportsText } from '@/text/reports';

const TOTAL_NAMES = ['income', 'expenses', 'profit'] as const;

function getTrendIcon(change: number): IconName {
    if (change === 0) return 'remove-outline';
    return change > 0 ? 'trending-up-outline' : 'trending-down-outline';
}

export function ComparisonSection({ report, today }: { report: ProfitAndLoss; today: string }) {
    const previousReport = useEndpoint(profitAndLossEndpoint, getComparisonPeriod(report, today)).data;
    if (!previousReport || report.days.length + previousReport.days.length === 0) return null;
    return (
        <Section title={reportsText.comparedWith(previousReport)}>
            {TOTAL_NAMES.map((name) => {
                const change = report[name] - previousReport[name];
                const isImprovement = name === 'expenses' ? change < 0 : change > 0;
                return (
                    <Row
                        key={name}
                        icon={getTrendIcon(change)}
                        iconColor={isImprovement ? 'green' : 'secondary'}
                        title={reportsText[name]}
                        subtitle={reportsText.previousAmount(previousReport[name])}
                        figure={reportsText.change(change)}
                        figureColor={isImprovement ? 'green' : 'text'}
                    />
                );
            })}
        </Section>
    );
}
