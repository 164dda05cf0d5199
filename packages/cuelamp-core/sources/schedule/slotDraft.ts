import { z } from 'zod';
import { dateSchema, localTimeSchema } from '../fields';
import { parseInput, Refusal } from '../refusal';
import { addDays } from '../time/dates';
import { addMilliseconds, DAY_MS, getDurationMs } from '../time/instants';
import { resolveLocalTime, toLocalDate, toLocalTime } from '../time/zones';
import { assertValidSessionInterval, type Slot } from './slot';

export const wallClockSchema = z.object({ date: dateSchema, time: localTimeSchema });

/** A date and time on the studio's wall clock, as pickers hold them. Either may be incomplete while being typed. */
export type WallClock = z.input<typeof wallClockSchema>;

/** A slot as a form holds it. */
export interface SlotDraft {
    roomId: string;
    start: WallClock;
    end: WallClock;
}

export function toWallClock(instant: string, timezone: string): WallClock {
    return { date: toLocalDate(instant, timezone), time: toLocalTime(instant, timezone) };
}

export function toSlotDraft({ roomId, start, end }: Slot, timezone: string): SlotDraft {
    return { roomId, start: toWallClock(start, timezone), end: toWallClock(end, timezone) };
}

function resolveSlotDraft(draft: SlotDraft, timezone: string): Slot {
    const { start, end } = parseInput(z.object({ start: wallClockSchema, end: wallClockSchema }), draft);
    const slot = {
        roomId: draft.roomId,
        start: resolveLocalTime(start.date, start.time, timezone, 'start'),
        end: resolveLocalTime(end.date, end.time, timezone, 'end'),
    };
    assertValidSessionInterval(slot);
    return slot;
}

/** Returns either the draft's slot or a refusal whose `field` starts with "start" or "end". */
export function checkSlotDraft(draft: SlotDraft, timezone: string): { slot?: Slot; refusal?: Refusal } {
    try {
        return { slot: resolveSlotDraft(draft, timezone) };
    } catch (error) {
        if (error instanceof Refusal) return { refusal: error };
        throw error;
    }
}

/** Reads `wallClock` as UTC, where arithmetic ignores clock changes. Returns undefined when it is incomplete. */
function toUtcInstant({ date, time }: WallClock): string | undefined {
    const instant = `${date}T${time}:00Z`;
    return z.iso.datetime().safeParse(instant).success ? instant : undefined;
}

/** Returns 0 when either end of `draft` is incomplete. */
function getWallClockDurationMs(draft: SlotDraft): number {
    const [start, end] = [toUtcInstant(draft.start), toUtcInstant(draft.end)];
    return start && end ? getDurationMs(start, end) : 0;
}

/** Sets the start and, when the draft has a positive wall-clock duration, moves the end to keep it. */
export function setDraftStart(draft: SlotDraft, start: WallClock): SlotDraft {
    const durationMs = getWallClockDurationMs(draft);
    const utcStart = toUtcInstant(start);
    if (!utcStart || durationMs <= 0) return { ...draft, start };
    return { ...draft, start, end: toWallClock(addMilliseconds(utcStart, durationMs), 'UTC') };
}

/** Sets the end. An overnight draft whose end time changes to one after its start time returns to a single date. */
export function setDraftEnd(draft: SlotDraft, end: WallClock): SlotDraft {
    const durationMs = getWallClockDurationMs(draft);
    const isShorterThanDay = durationMs > 0 && durationMs < DAY_MS;
    const endsOnStartDate = isShorterThanDay && end.date === draft.end.date && end.time > draft.start.time;
    return { ...draft, end: endsOnStartDate ? { ...end, date: draft.start.date } : end };
}

/** Keeps the wall-clock times, so a weekly session stays at its hour across a clock change. Both dates must be valid. */
export function shiftDraftByDays({ roomId, start, end }: SlotDraft, dayCount: number): SlotDraft {
    return {
        roomId,
        start: { ...start, date: addDays(start.date, dayCount) },
        end: { ...end, date: addDays(end.date, dayCount) },
    };
}
