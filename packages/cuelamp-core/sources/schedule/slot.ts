import { LIMITS } from '../fields';
import { Refusal } from '../refusal';
import { format24HourRange } from '../time/formatting';
import { addMilliseconds, DAY_MS, getDurationMs } from '../time/instants';

/** The half-open range of instants [start, end). */
export interface Interval {
    start: string;
    end: string;
}

/** An interval in one room. */
export interface Slot extends Interval {
    roomId: string;
}

/** Intervals that only touch do not overlap. */
export function doIntervalsOverlap(left: Interval, right: Interval): boolean {
    return left.start < right.end && right.start < left.end;
}

export function assertEndAfterStart({ start, end }: Interval): void {
    if (end <= start) throw new Refusal('end_before_start', 'The end must come after the start.', { field: 'end' });
}

export function assertValidSessionInterval({ start, end }: Interval): void {
    assertEndAfterStart({ start, end });
    if (getDurationMs(start, end) > LIMITS.sessionDays * DAY_MS) {
        throw new Refusal('session_too_long', `A session can last at most ${LIMITS.sessionDays} days.`, {
            field: 'end',
        });
    }
}

export function formatRoomConflict({ start, end }: Interval, timezone: string): string {
    return `Room booked ${format24HourRange(start, end, timezone)}`;
}

/** Returns the first of `bookedSlots` that overlaps `slot` in its room. */
export function findSlotConflict<Booked extends Slot>(slot: Slot, bookedSlots: Booked[]): Booked | undefined {
    return bookedSlots.find((booked) => booked.roomId === slot.roomId && doIntervalsOverlap(booked, slot));
}

/**
 * Returns the free slot of the same room and duration that starts closest to `slot`, preferring the later on a tie.
 * The result lies within `bounds`, for which `bookedSlots` must be complete.
 */
export function findNearestFreeSlot(slot: Slot, bookedSlots: Slot[], bounds: Interval): Slot | undefined {
    const durationMs = getDurationMs(slot.start, slot.end);
    const roomSlots = bookedSlots.filter(({ roomId }) => roomId === slot.roomId);
    const getDistanceMs = ({ start }: Slot) => Math.abs(getDurationMs(slot.start, start));
    // Unless `slot` itself is free, the nearest free slot touches a booked one.
    const touchingStarts = roomSlots.flatMap(({ start, end }) => [end, addMilliseconds(start, -durationMs)]);
    return [slot.start, ...touchingStarts]
        .map((start) => ({ roomId: slot.roomId, start, end: addMilliseconds(start, durationMs) }))
        .filter(({ start, end }) => start >= bounds.start && end <= bounds.end)
        .sort((left, right) => getDistanceMs(left) - getDistanceMs(right) || getDurationMs(left.start, right.start))
        .find((candidate) => !findSlotConflict(candidate, roomSlots));
}
