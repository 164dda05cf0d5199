import {
    dateSchema,
    formatReportPeriod,
    getEarlier,
    getReportPeriod,
    profitAndLossEndpoint,
    reportUnitSchema,
} from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { useToday } from '@/hooks/useNow';
import type { ScreenParams } from '@/navigation/appArea';
import { openScreen } from '@/navigation/navigate';
import { useEndpoint } from '@/sync/useEndpoint';
import { reportsText } from '@/text/reports';
import { CategorySection } from './CategorySection';
import { ComparisonSection } from './ComparisonSection';
import { IncomeSection } from './IncomeSection';
import { ProfitCard } from './ProfitCard';
import { ReportExportSheet } from './ReportExportSheet';
import { ReportToolbar } from './ReportToolbar';

export function ReportsScreen(params: ScreenParams['Reports']) {
    const today = useToday();
    const unit = reportUnitSchema.safeParse(params.unit).data ?? 'month';
    const date = getEarlier(dateSchema.safeParse(params.date).data ?? today, today);
    const period = getReportPeriod(unit, date);
    const reportRead = useEndpoint(profitAndLossEndpoint, period);
    const report = reportRead.data;
    const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);

    return (
        <Screen
            title={reportsText.title}
            actions={
                <IconButton
                    icon="share-outline"
                    label={reportsText.export.title}
                    onPress={() => setIsExportSheetOpen(true)}
                />
            }
            toolbar={<ReportToolbar unit={unit} period={period} isCurrentPeriod={period.to >= today} />}
        >
            <ReadState reads={[reportRead]}>
                {report && report.days.length > 0 ? (
                    <>
                        <ProfitCard report={report} unit={unit} />
                        <CategorySection report={report} />
                        <IncomeSection report={report} />
                    </>
                ) : (
                    <EmptyState
                        icon="bar-chart-outline"
                        title={reportsText.empty.title(formatReportPeriod(period))}
                        message={reportsText.empty.message}
                        action={{ label: reportsText.empty.action, onPress: () => openScreen('Expenses') }}
                    />
                )}
                {report && <ComparisonSection report={report} today={today} />}
            </ReadState>
            {isExportSheetOpen && <ReportExportSheet period={period} onClose={() => setIsExportSheetOpen(false)} />}
        </Screen>
    );
}
