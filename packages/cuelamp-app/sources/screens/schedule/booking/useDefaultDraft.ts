import {
    addMinutes,
    findNearestFreeSlot,
    resolveLocalTime,
    toLocalDate,
    toLocalTime,
    toSlotDraft,
    type SlotDraft,
} from '@cuelamp/core';
import { useNow } from '@/hooks/useNow';
import { useMembership } from '@/sync/WorkspaceProvider';
import { useAvailability } from '../slots/useAvailability';

const DEFAULT_START_TIME = '10:00';
const DEFAULT_DURATION_MINUTES = 120;

function getNextWholeHour(now: string, timezone: string): string {
    const minutesPastHour = Number(toLocalTime(now, timezone).slice(3));
    return addMinutes(`${now.slice(0, 16)}:00Z`, 60 - minutesPastHour);
}

/** The room's first two free hours from 10:00 on `date` or, when `date` is today, from the next whole hour. */
export function useDefaultDraft(date: string, roomId: string): SlotDraft {
    const { timezone } = useMembership();
    const now = useNow();
    const start =
        date === toLocalDate(now, timezone)
            ? getNextWholeHour(now, timezone)
            : resolveLocalTime(date, DEFAULT_START_TIME, timezone);
    const slot = { roomId, start, end: addMinutes(start, DEFAULT_DURATION_MINUTES) };
    const { sessions, bounds } = useAvailability([slot]);
    const freeSlot = findNearestFreeSlot(slot, sessions, { start, end: bounds.end });
    return toSlotDraft(freeSlot && toLocalDate(freeSlot.start, timezone) === date ? freeSlot : slot, timezone);
}
