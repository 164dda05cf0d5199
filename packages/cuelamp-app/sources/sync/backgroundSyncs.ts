import type { Membership } from '@cuelamp/core';
import { countStoredEdits } from './editQueue';
import { openWorkspaceSync, type WorkspaceSync, type WorkspaceSyncOptions } from './workspaceSync';

/** Sends a workspace's queue and applies the results to its stored cache, without a socket or any read. */
type BackgroundSync = Pick<WorkspaceSync, 'drainQueue' | 'close'>;

/** Opens each workspace of `memberships` that has queued edits, except that of `options.membership`. */
export async function openBackgroundSyncs(
    options: WorkspaceSyncOptions,
    memberships: Membership[],
): Promise<BackgroundSync[]> {
    const { api, storage, userId } = options;
    const syncs: BackgroundSync[] = [];
    for (const membership of memberships) {
        if (membership.id === options.membership.id) continue;
        const scope = { serverUrl: api.serverUrl, userId, workspaceId: membership.id };
        const editCount = await countStoredEdits(storage, [scope]);
        if (editCount > 0) syncs.push(await openWorkspaceSync({ ...options, membership }));
    }
    return syncs;
}
