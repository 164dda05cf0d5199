import { findRecord, type Reading } from '../records/reads';
import { memberType } from '../team/member';
import { format24HourRange, formatDate, formatDateTime } from '../time/formatting';
import { DAY_MS, getDurationMs } from '../time/instants';
import { toLocalDate, toLocalTime } from '../time/zones';

/** "Mon, Jun 7, 10:00–15:00", or "Mon, Jun 7, from 10:00" when `end` is null. For summaries and refusals. */
export function describeShiftPeriod(start: string, end: string | null, timezone: string): string {
    const day = formatDate(toLocalDate(start, timezone), 'weekdayMonthDay');
    if (end === null) return `${day}, from ${toLocalTime(start, timezone)}`;
    if (getDurationMs(start, end) < DAY_MS) return `${day}, ${format24HourRange(start, end, timezone)}`;
    return `${formatDateTime(start, timezone)} to ${formatDateTime(end, timezone)}`;
}

/** "Alex Reed’s shift", or "a shift" when the member is not cached. */
export function* describeMemberShift(memberId: string): Reading<string> {
    const member = yield* findRecord(memberType, memberId);
    return member ? `${member.displayName}’s shift` : 'a shift';
}
