import { DAY_MS, getDurationMs } from '@cuelamp/core';
import type { ServerContext } from '../../../context';
import { runTransaction } from '../../../edits/transaction';
import { BankError } from '../../../services/bank/bankError';
import { findConnectionState, updateConnectionState } from './connectionState';

/** The public SimpleFIN Bridge expects at most 24 requests a day, and can disable a token that makes more. */
export const DAILY_REQUEST_LIMIT = 20;

/** Counts `requestCount` requests against a sliding 24-hour window, or throws a `BankError` if they exceed the limit. */
export function reserveRequests(context: ServerContext, workspaceId: string, requestCount: number): Promise<void> {
    const now = context.services.clock.getNow();
    return runTransaction(context, async ({ database, lockWorkspace }) => {
        await lockWorkspace(workspaceId);
        const state = await findConnectionState(database, workspaceId);
        const recentTimes = (state?.requestTimes ?? []).filter((time) => getDurationMs(time, now) < DAY_MS);
        const requestTimes = [...recentTimes, ...Array<string>(requestCount).fill(now)];
        if (requestTimes.length > DAILY_REQUEST_LIMIT) {
            throw new BankError('rate_limited', `requestCount ${requestCount} would exceed the daily request limit`);
        }
        await updateConnectionState(database, workspaceId, { requestTimes: JSON.stringify(requestTimes) });
    });
}
