import {
    countDaysBetween,
    describeClockChange,
    findRecords,
    formatCount,
    getDayRange,
    getLateArrival,
    getWorkedMs,
    HOUR_MS,
    isShiftEdited,
    isShiftEmpty,
    memberType,
    Refusal,
    ROLE_LABELS,
    shiftType,
    sumDurations,
    toLocalDate,
    toLocalTime,
    type Member,
    type ReadContext,
    type Reading,
    type Shift,
    type TimesheetExportInput,
} from '@cuelamp/core';
import type { CsvRow } from '../../documents/csv';

const MAX_EXPORTED_SHIFTS = 50_000;

const HEADER_ROWS = {
    shifts: ['Name', 'Role', 'Date', 'Clock in', 'Clock out', 'Hours', 'Notes'],
    totals: ['Name', 'Role', 'From', 'To', 'Shifts', 'Hours', 'Notes'],
};

function formatLocalDateTime(instant: string, timezone: string): string {
    return `${toLocalDate(instant, timezone)} ${toLocalTime(instant, timezone)}`;
}

function formatShiftNotes(shift: Shift, timezone: string): string {
    const clockInArrival = getLateArrival(shift.clockIn, shift.clockInReceivedAt);
    const clockOutArrival = getLateArrival(shift.clockOut, shift.clockOutReceivedAt);
    return [
        shift.clockOut === null && 'Still open, not counted',
        isShiftEdited(shift) && 'Edited',
        describeClockChange(shift, timezone),
        clockInArrival && `Clock-in synced ${formatLocalDateTime(clockInArrival, timezone)}`,
        clockOutArrival && `Clock-out synced ${formatLocalDateTime(clockOutArrival, timezone)}`,
    ]
        .filter(Boolean)
        .join('. ');
}

function buildShiftRow(member: Member, shift: Shift, { timezone, now }: ReadContext): CsvRow {
    return [
        member.displayName,
        ROLE_LABELS[member.role],
        toLocalDate(shift.clockIn, timezone),
        formatLocalDateTime(shift.clockIn, timezone),
        shift.clockOut && formatLocalDateTime(shift.clockOut, timezone),
        shift.clockOut && getWorkedMs(shift, now) / HOUR_MS,
        formatShiftNotes(shift, timezone),
    ];
}

function buildTotalRow(member: Member, shifts: Shift[], { from, to }: TimesheetExportInput, now: string): CsvRow {
    const closedShifts = shifts.filter(({ clockOut }) => clockOut !== null);
    return [
        member.displayName,
        ROLE_LABELS[member.role],
        from,
        to,
        String(closedShifts.length),
        sumDurations(closedShifts.map((shift) => getWorkedMs(shift, now))) / HOUR_MS,
        closedShifts.length < shifts.length ? 'One shift is still open and not counted' : null,
    ];
}

/** Returns the header and the rows of an export, ordered by member name and then by clock-in. */
export function* readTimesheetRows(input: TimesheetExportInput, context: ReadContext): Reading<CsvRow[]> {
    const { from, to } = getDayRange(input.from, countDaysBetween(input.from, input.to) + 1, context.timezone);
    const shifts = yield* findRecords(
        shiftType,
        { clockIn: { gte: from, lt: to } },
        { orderBy: { field: 'clockIn', direction: 'asc' }, limit: MAX_EXPORTED_SHIFTS + 1 },
    );
    if (shifts.length > MAX_EXPORTED_SHIFTS) {
        const limit = formatCount(MAX_EXPORTED_SHIFTS, 'shift');
        throw new Refusal('too_many_shifts', `An export holds at most ${limit}. Choose a shorter period.`);
    }
    const members = yield* findRecords(memberType, {}, { orderBy: { field: 'displayName', direction: 'asc' } });
    const rows = members.flatMap((member) => {
        const memberShifts = shifts.filter((shift) => shift.memberId === member.id && !isShiftEmpty(shift));
        if (input.layout === 'shifts') return memberShifts.map((shift) => buildShiftRow(member, shift, context));
        return memberShifts.length > 0 ? [buildTotalRow(member, memberShifts, input, context.now)] : [];
    });
    return [HEADER_ROWS[input.layout], ...rows];
}
