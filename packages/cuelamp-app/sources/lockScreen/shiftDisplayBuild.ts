import {
    addMilliseconds,
    buildRequest,
    deriveId,
    HEADERS,
    HOUR_MS,
    shiftClockOutEdit,
    type Session,
} from '@cuelamp/core';
import type { ClockOutRequest, ShiftDisplay } from '@/device/lockScreen';
import { getOpenShiftReminderIds } from '@/reminders/reminderPlan';
import type { QueueScope } from '@/sync/editQueue';
import { joinDetails } from '@/text/joinDetails';
import { lockScreenText } from '@/text/lockScreen';
import type { Agenda, TimeFormatter } from './agenda';

const NEXT_SESSION_WINDOW_MS = 12 * HOUR_MS;

/** The edit that End stands for. Its id is the request's idempotency key. */
export function buildEndEdit(shiftId: string) {
    return {
        id: deriveId('lockScreenClockOut', shiftId),
        name: shiftClockOutEdit.name,
        payload: { id: shiftId, source: 'lockscreen' },
    };
}

function buildClockOutRequest(shiftId: string, { serverUrl, userId, workspaceId }: QueueScope): ClockOutRequest {
    const { id, payload } = buildEndEdit(shiftId);
    const { path, body } = buildRequest(shiftClockOutEdit, payload, workspaceId);
    return {
        url: serverUrl + path,
        headers: { 'content-type': 'application/json', [HEADERS.idempotencyKey]: id, [HEADERS.expectedUser]: userId },
        body: JSON.stringify(body),
    };
}

/** Returns the member's own next session or, without one, the studio's. */
function findNextSession({ sessions, now, membership }: Agenda): Session | undefined {
    const latestStart = addMilliseconds(now, NEXT_SESSION_WINDOW_MS);
    const upcoming = sessions.filter(
        ({ start, status }) => start > now && start <= latestStart && status !== 'cancelled',
    );
    return upcoming.find(({ engineerId }) => engineerId === membership.memberId) ?? upcoming[0];
}

interface DisplayOptions {
    scope: QueueScope;
    clockOffsetMs: number;
    formatter: TimeFormatter;
}

/** Returns undefined when the member has no open shift. */
export function buildShiftDisplay(
    agenda: Agenda,
    { scope, clockOffsetMs, formatter }: DisplayOptions,
): ShiftDisplay | undefined {
    const { openShift, membership, rooms } = agenda;
    if (!openShift) return undefined;
    const toDeviceTimeMs = (instant: string) => Date.parse(instant) - clockOffsetMs;
    const describeSession = ({ clientName, roomId, start }: Session) =>
        joinDetails(clientName, rooms.find(({ id }) => id === roomId)?.name, formatter.formatTime(start));
    const nextSession = findNextSession(agenda);
    return {
        shiftId: openShift.id,
        scope,
        content: {
            studioName: membership.name,
            clockInMs: toDeviceTimeMs(openShift.clockIn),
            statusText: lockScreenText.onShift,
            sinceText: lockScreenText.since(formatter.formatDayAndTime(openShift.clockIn)),
            nextText: nextSession ? lockScreenText.next(describeSession(nextSession)) : null,
            nextStartMs: nextSession ? toDeviceTimeMs(nextSession.start) : null,
            endLabel: lockScreenText.end,
            savedText: lockScreenText.saved,
        },
        clockOffsetMs,
        request: buildClockOutRequest(openShift.id, scope),
        reminderIds: Object.values(getOpenShiftReminderIds(openShift.id)),
    };
}
