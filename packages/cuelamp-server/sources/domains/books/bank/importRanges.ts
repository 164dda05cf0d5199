import { addMilliseconds, DAY_MS, getDurationMs, getEarlier } from '@cuelamp/core';
import type { InstantRange } from '../../../services/bank/bankClient';

/** The public SimpleFIN Bridge warns about a range of 45 days or more, and truncates one over 90. */
const RANGE_MS = 44 * DAY_MS;
const MAX_RANGE_COUNT = 8;
/** A transaction can appear this long after the date on which it posted. */
const OVERLAP_MS = 14 * DAY_MS;
/** With the overlap, this gives a new token two ranges of history. */
const INITIAL_HISTORY_MS = 60 * DAY_MS;

/** A new token can cover new accounts, so its first import includes history even after a recent import. */
export function getInitialCompleteThrough(previousCompleteThrough: string | null | undefined, now: string): string {
    return getEarlier(previousCompleteThrough ?? now, addMilliseconds(now, -INITIAL_HISTORY_MS));
}

/** Returns adjacent ranges, oldest first, that overlap the import made at `completeThrough`. Each takes one request. */
export function listImportRanges(completeThrough: string, now: string): InstantRange[] {
    // A bank that reports only dates can give today's transactions a time that is still in the future.
    const end = addMilliseconds(now, DAY_MS);
    const durationMs = Math.max(0, getDurationMs(completeThrough, end)) + OVERLAP_MS;
    const rangeCount = Math.min(Math.ceil(durationMs / RANGE_MS), MAX_RANGE_COUNT);
    return Array.from({ length: rangeCount }, (_, index) => {
        const from = addMilliseconds(end, (index - rangeCount) * RANGE_MS);
        return { from, to: addMilliseconds(from, RANGE_MS) };
    });
}
