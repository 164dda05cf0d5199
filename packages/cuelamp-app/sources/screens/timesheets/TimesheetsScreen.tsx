import { isOwnerOrManager } from '@cuelamp/core';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ScreenParams } from '@/navigation/appArea';
import { setScreenParams } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { timesheetsText } from '@/text/timesheets';
import { ExportSheet } from './ExportSheet';
import { MemberHours } from './MemberHours';
import { TeamHours } from './TeamHours';
import { useWeekStartDate } from './useTimesheets';
import { WeekPicker } from './WeekPicker';
import { WeekPlan } from './WeekPlan';

const VIEWS = ['team', 'plan', 'mine'] as const;
const VIEW_OPTIONS = VIEWS.map((value) => ({ value, label: timesheetsText.views[value] }));

export function TimesheetsScreen(params: ScreenParams['Timesheets']) {
    const membership = useMembership();
    const isManager = isOwnerOrManager(membership);
    const startDate = useWeekStartDate(params.week);
    const view = isManager ? (VIEWS.find((value) => value === params.view) ?? 'team') : 'mine';
    const [isExportOpen, setIsExportOpen] = useState(false);

    const exportButton = (
        <IconButton icon="download-outline" label={timesheetsText.export.title} onPress={() => setIsExportOpen(true)} />
    );
    const toolbar = (
        <>
            {isManager && (
                <SegmentedControl
                    label={timesheetsText.viewLabel}
                    options={VIEW_OPTIONS}
                    value={view}
                    onChange={(value) => setScreenParams<'Timesheets'>({ view: value })}
                />
            )}
            <WeekPicker startDate={startDate} onChange={(week) => setScreenParams<'Timesheets'>({ week })} />
        </>
    );
    return (
        <Screen title={timesheetsText.title} actions={isManager && exportButton} toolbar={toolbar}>
            {view === 'team' && <TeamHours startDate={startDate} />}
            {view === 'plan' && <WeekPlan startDate={startDate} />}
            {view === 'mine' && <MemberHours startDate={startDate} memberId={membership.memberId} />}
            {isExportOpen && <ExportSheet weekStartDate={startDate} onClose={() => setIsExportOpen(false)} />}
        </Screen>
    );
}
