import { unreconciledCountEndpoint } from '@cuelamp/core';
import { useEndpoint } from '@/sync/useEndpoint';
import { useUnreconciledDebits } from './useReconciliation';

/** Counts locally when the whole list is loaded, so that queued edits show at once. */
export function useUnreconciledCount(): number {
    const { items, hasNextPage } = useUnreconciledDebits();
    const { data } = useEndpoint(unreconciledCountEndpoint, {}, { isEnabled: hasNextPage });
    return hasNextPage && data ? data.count : items.length;
}
