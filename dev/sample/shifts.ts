import { randomUUID } from 'node:crypto';
import {
    addDays,
    addMinutes,
    createRecord,
    getWeekStartDate,
    listDates,
    MINUTE_MS,
    plannedShiftType,
    resolveLocalTime,
    shiftClockInEdit,
    shiftClockOutEdit,
    shiftCorrectionApproveEdit,
    shiftCorrectionRequestEdit,
    toInstant,
} from '@cuelamp/core';
import type { SampleStaffKey, SampleStudio } from './team';

interface SampleShift {
    id: string;
    staffKey: SampleStaffKey;
    start: string;
    end: string;
}

/** `weekdays` counts from Monday, which is 0. */
const WEEKLY_PATTERN: { staffKey: SampleStaffKey; weekdays: number[]; startTime: string; hours: number }[] = [
    { staffKey: 'frontdesk', weekdays: [0, 1, 2, 3, 4], startTime: '09:00', hours: 8 },
    { staffKey: 'manager', weekdays: [0, 1, 3, 4], startTime: '10:00', hours: 8 },
    { staffKey: 'secondEngineer', weekdays: [1, 2, 3, 4, 6], startTime: '09:30', hours: 8 },
    { staffKey: 'engineer', weekdays: [0, 1, 2, 4, 5], startTime: '13:00', hours: 8 },
    { staffKey: 'assistant', weekdays: [0, 2, 3, 5], startTime: '12:00', hours: 6 },
];
const HALF_HOUR_MS = 30 * MINUTE_MS;

function buildShift(staffKey: SampleStaffKey, start: string, hours: number): SampleShift {
    return { id: randomUUID(), staffKey, start, end: addMinutes(start, hours * 60) };
}

/** The weekly pattern for last week and this week, clear of the shifts around the current time. */
function listRegularShifts({ now, today, timezone }: SampleStudio): SampleShift[] {
    return listDates(addDays(getWeekStartDate(today, 1), -7), 14)
        .flatMap((date, dayIndex) =>
            WEEKLY_PATTERN.filter(({ weekdays }) => weekdays.includes(dayIndex % 7)).map(
                ({ staffKey, startTime, hours }) =>
                    buildShift(staffKey, resolveLocalTime(date, startTime, timezone), hours),
            ),
        )
        .filter(({ staffKey, start, end }) => {
            const clearHours = staffKey === 'assistant' ? 18 : 8;
            return end < addMinutes(now, -clearHours * 60) || start > addMinutes(now, 14 * 60);
        });
}

/** Planned relative to the current half hour, so that Today looks the same at any time of day. */
function listCurrentShifts({ now }: SampleStudio): SampleShift[] {
    const halfHour = toInstant(Math.floor(Date.parse(now) / HALF_HOUR_MS) * HALF_HOUR_MS);
    return [
        buildShift('frontdesk', addMinutes(halfHour, -270), 8),
        buildShift('secondEngineer', addMinutes(halfHour, -240), 11),
        buildShift('manager', addMinutes(halfHour, -210), 8),
        buildShift('engineer', addMinutes(halfHour, 30), 10),
    ];
}

async function punchPastShifts({ staff, runEdit }: SampleStudio, shifts: SampleShift[]): Promise<void> {
    for (const [index, { id, staffKey, start, end }] of shifts.entries()) {
        const isAtDesk = staffKey === 'frontdesk';
        const clockIn = addMinutes(start, ((index * 5) % 13) - 9);
        const clockOut = addMinutes(end, ((index * 11) % 29) - 6);
        await runEdit(staff[staffKey], shiftClockInEdit, { id, source: isAtDesk ? 'web' : 'app' }, clockIn);
        await runEdit(staff[staffKey], shiftClockOutEdit, { id, source: isAtDesk ? 'web' : 'lockscreen' }, clockOut);
    }
}

/** Asks for a later clock-out on the member's latest past shift. Returns the request's id and time. */
async function requestLaterClockOut(
    { staff, runEdit }: SampleStudio,
    pastShifts: SampleShift[],
    staffKey: SampleStaffKey,
    reason: string,
): Promise<{ id: string; requestedAt: string }> {
    const shift = pastShifts.findLast((candidate) => candidate.staffKey === staffKey);
    if (!shift) throw new Error(`pastShifts has no shift for staffKey "${staffKey}"`);
    const request = { id: randomUUID(), shiftId: shift.id, clockOut: addMinutes(shift.end, 75), reason };
    const requestedAt = addMinutes(shift.end, 100);
    await runEdit(staff[staffKey], shiftCorrectionRequestEdit, request, requestedAt);
    return { id: request.id, requestedAt };
}

export async function loadSampleShifts(studio: SampleStudio): Promise<void> {
    const { staff, now, runEdit, writeChanges } = studio;
    const regularShifts = listRegularShifts(studio);
    await writeChanges(
        [...regularShifts, ...listCurrentShifts(studio)].map(({ staffKey, start, end }) =>
            createRecord(plannedShiftType, { id: randomUUID(), memberId: staff[staffKey].memberId, start, end }),
        ),
    );

    const pastShifts = regularShifts.filter(({ end }) => end < now);
    await punchPastShifts(studio, pastShifts);
    const { id, requestedAt } = await requestLaterClockOut(
        studio,
        pastShifts,
        'engineer',
        'Clocked out, then the band asked for one more take.',
    );
    await runEdit(
        staff.manager,
        shiftCorrectionApproveEdit,
        { id, reason: 'Matches the session log.' },
        addMinutes(requestedAt, 40),
    );
    await requestLaterClockOut(studio, pastShifts, 'secondEngineer', 'Stayed to bounce stems after I had clocked out.');

    // The assistant's shift is old enough to be flagged.
    await runEdit(staff.assistant, shiftClockInEdit, { id: randomUUID(), source: 'app' }, addMinutes(now, -1040));
    await runEdit(staff.frontdesk, shiftClockInEdit, { id: randomUUID(), source: 'web' }, addMinutes(now, -290));
    await runEdit(staff.secondEngineer, shiftClockInEdit, { id: randomUUID(), source: 'app' }, addMinutes(now, -252));
    await runEdit(staff.manager, shiftClockInEdit, { id: randomUUID(), source: 'app' }, addMinutes(now, -218));
}
