import { MINUTE_MS } from '@cuelamp/core';
import { QueryClient } from '@tanstack/react-query';
import { ConnectionError } from './apiClient';

const FAILED_READ_RETRY_INTERVAL_MS = 10_000;

export const ENDPOINT_KEY = 'endpoint';

/** Query options for a read that is neither persisted nor kept for long, such as a search. */
export const TRANSIENT_READ_OPTIONS = { gcTime: MINUTE_MS, meta: { isTransient: true } };

/** Reads never go stale by age: live events keep them current, and a resync invalidates them. */
export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                staleTime: Infinity,
                gcTime: Infinity,
                networkMode: 'always',
                retry: false,
                refetchInterval: ({ state }) => state.error instanceof ConnectionError && FAILED_READ_RETRY_INTERVAL_MS,
            },
        },
    });
}

/** Refetches active reads and marks the others stale. Fetches in flight restart, because they may predate the cause. */
export async function refetchReads(
    queryClient: QueryClient,
    filters?: Parameters<QueryClient['cancelQueries']>[0],
): Promise<void> {
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
}
