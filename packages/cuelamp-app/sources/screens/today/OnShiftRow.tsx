import {
    formatDuration,
    getShiftDurationMs,
    isShiftFlagged,
    MINUTE_MS,
    ROLE_LABELS,
    type Member,
    type Shift,
} from '@cuelamp/core';
import { Initials } from '@/components/Initials';
import { Row, type RowProps } from '@/components/Row';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { joinDetails } from '@/text/joinDetails';
import { todayText } from '@/text/today';

interface OnShiftRowProps extends Pick<RowProps, 'isPending' | 'onPress'> {
    shift: Shift;
    member: Member;
    roomNames: string;
}

export function OnShiftRow({ shift, member, roomNames, ...rowProps }: OnShiftRowProps) {
    // Counting minutes from the clock-in keeps the duration in step with the timer.
    const now = useNow(MINUTE_MS, Date.parse(shift.clockIn));
    const { formatDayAndTime } = useTimeFormat();
    return (
        <Row
            {...rowProps}
            leading={<Initials id={member.id} name={member.displayName} />}
            title={member.displayName}
            maxTitleLines={2}
            subtitle={joinDetails(
                ROLE_LABELS[member.role],
                todayText.sinceInline(formatDayAndTime(shift.clockIn)),
                roomNames,
            )}
            figure={formatDuration(getShiftDurationMs(shift, now))}
            figureColor={isShiftFlagged(shift, now) ? 'amber' : 'text'}
            hasChevron={false}
        />
    );
}
