import { memberList, ROLE_LABELS } from '@cuelamp/core';
import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import type { ScreenParams } from '@/navigation/appArea';
import { setScreenParams } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { timesheetsText } from '@/text/timesheets';
import { MemberHours } from './MemberHours';
import { useWeekStartDate } from './useTimesheets';
import { WeekPicker } from './WeekPicker';

export function MemberTimesheetScreen(params: ScreenParams['MemberTimesheet']) {
    const startDate = useWeekStartDate(params.week);
    const members = useRecords(memberList, {});
    const member = members.items.find(({ id }) => id === params.memberId);
    return (
        <Screen
            title={member?.displayName ?? timesheetsText.title}
            subtitle={member && ROLE_LABELS[member.role]}
            toolbar={
                <WeekPicker startDate={startDate} onChange={(week) => setScreenParams<'MemberTimesheet'>({ week })} />
            }
        >
            <ReadState reads={[members]}>
                {member ? (
                    <MemberHours startDate={startDate} memberId={member.id} />
                ) : (
                    <EmptyState icon="person-outline" title={timesheetsText.memberNotFound} />
                )}
            </ReadState>
        </Screen>
    );
}
