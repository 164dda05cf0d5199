import { addMinutes, getLater, listExpectedShifts, type ExpectedShift, type Shift } from '@cuelamp/core';
import type { ReminderKind } from '@/device/notifier';
import type { Agenda, TimeFormatter } from '@/lockScreen/agenda';
import { remindersText } from '@/text/reminders';

const SHIFT_LEAD_MINUTES = 30;
const CLOCK_GRACE_MINUTES = 10;
const UNPLANNED_SHIFT_MINUTES = 10 * 60;
const DISPLAY_EXPIRY_LEAD_MINUTES = 15;
/** A member who is clocked in this long before an expected start has already arrived for it. */
const EARLY_ARRIVAL_MINUTES = 2 * 60;

export interface Reminder {
    id: string;
    kind: ReminderKind;
    /** On the server's clock. */
    time: string;
    title: string;
    body: string;
}

export function getOpenShiftReminderIds(shiftId: string) {
    return { clockOut: `clockOut/${shiftId}`, displayExpiry: `displayExpiry/${shiftId}` };
}

function mergeTouchingPeriods(periods: { start: string; end: string }[]): { start: string; end: string }[] {
    const mergedPeriods: { start: string; end: string }[] = [];
    for (const { start, end } of periods) {
        const previous = mergedPeriods.at(-1);
        if (previous && start <= previous.end) previous.end = getLater(previous.end, end);
        else mergedPeriods.push({ start, end });
    }
    return mergedPeriods;
}

/** Returns the end of the planned period that `openShift` is in, or of the last one that it ran past. */
function findPlannedEnd(openShift: Shift, { plannedShifts, now }: Agenda): string | undefined {
    const workedPeriods = mergeTouchingPeriods(plannedShifts).filter(
        ({ start, end }) => end > openShift.clockIn && start <= addMinutes(now, EARLY_ARRIVAL_MINUTES),
    );
    const currentPeriod = workedPeriods.find(({ end }) => addMinutes(end, CLOCK_GRACE_MINUTES) > now);
    return (currentPeriod ?? workedPeriods.at(-1))?.end;
}

function planClockOutReminder(openShift: Shift, agenda: Agenda, { formatTime }: TimeFormatter): Reminder {
    const { title, plannedBody, unplannedBody } = remindersText.clockOut;
    const studioName = agenda.membership.name;
    const plannedEnd = findPlannedEnd(openShift, agenda);
    return {
        id: getOpenShiftReminderIds(openShift.id).clockOut,
        kind: 'clockOut',
        time: plannedEnd
            ? addMinutes(plannedEnd, CLOCK_GRACE_MINUTES)
            : addMinutes(openShift.clockIn, UNPLANNED_SHIFT_MINUTES),
        title,
        body: plannedEnd
            ? plannedBody(studioName, formatTime(plannedEnd))
            : unplannedBody(studioName, formatTime(openShift.clockIn)),
    };
}

function planDisplayExpiryReminder(openShift: Shift, displayExpiresAt: string): Reminder {
    return {
        id: getOpenShiftReminderIds(openShift.id).displayExpiry,
        kind: 'clockOut',
        time: addMinutes(displayExpiresAt, -DISPLAY_EXPIRY_LEAD_MINUTES),
        ...remindersText.displayExpiry,
    };
}

/** An open shift is assumed to last until its clock-out reminder or, once that has passed, a little longer. */
function estimateClockOut(clockOutReminder: Reminder, now: string): string {
    return clockOutReminder.time > now ? clockOutReminder.time : addMinutes(now, EARLY_ARRIVAL_MINUTES);
}

function planStartReminders(
    { id, start, isPlanned }: ExpectedShift,
    { membership, now, recentShifts }: Agenda,
    assumedClockOut: string | undefined,
    { formatTime }: TimeFormatter,
): Reminder[] {
    const clockInDeadline = addMinutes(start, CLOCK_GRACE_MINUTES);
    const startsDuringOpenShift = assumedClockOut !== undefined && start < assumedClockOut;
    const hasArrived = startsDuringOpenShift && start <= addMinutes(now, EARLY_ARRIVAL_MINUTES);
    const hasWorked = recentShifts.some(
        ({ clockIn, clockOut }) => clockIn <= clockInDeadline && clockOut !== null && clockOut > start,
    );
    if (hasArrived || hasWorked) return [];

    const shiftReminder: Reminder = {
        id: `shiftStart/${id}`,
        kind: 'shiftStart',
        time: addMinutes(start, -SHIFT_LEAD_MINUTES),
        title: remindersText.shiftStart.title(isPlanned, formatTime(start)),
        body: remindersText.shiftStart.body(membership.name),
    };
    if (startsDuringOpenShift) return [shiftReminder];

    const clockInReminder: Reminder = {
        id: `clockIn/${id}`,
        kind: 'clockIn',
        time: clockInDeadline,
        title: remindersText.clockIn.title,
        body: remindersText.clockIn.body(membership.name, formatTime(start)),
    };
    return [shiftReminder, clockInReminder];
}

/**
 * Returns every reminder for the agenda, including those whose time has passed. Later shifts are covered
 * while one is open, because End can close it without the app running again.
 */
export function planReminders(agenda: Agenda, formatter: TimeFormatter, displayExpiresAt?: string): Reminder[] {
    const { membership, openShift, plannedShifts, sessions } = agenda;
    const clockOutReminder = openShift && planClockOutReminder(openShift, agenda, formatter);
    const assumedClockOut = clockOutReminder && estimateClockOut(clockOutReminder, agenda.now);
    const reminders = listExpectedShifts(membership.memberId, plannedShifts, sessions, membership.timezone).flatMap(
        (expectedShift) => planStartReminders(expectedShift, agenda, assumedClockOut, formatter),
    );
    if (clockOutReminder) reminders.push(clockOutReminder);
    if (openShift && displayExpiresAt) reminders.push(planDisplayExpiryReminder(openShift, displayExpiresAt));
    return reminders.sort((left, right) => Date.parse(left.time) - Date.parse(right.time));
}
