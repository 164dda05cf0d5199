import { SECOND_MS } from '@cuelamp/core';
import type { ServerClock } from '@/sync/serverClock';

/** Returns server time minus device time, rounded to a second so that small corrections cause no rescheduling. */
export function getClockOffsetMs(clock: ServerClock): number {
    return Math.round((Date.parse(clock.getNow()) - clock.getDeviceTimeMs()) / SECOND_MS) * SECOND_MS;
}
