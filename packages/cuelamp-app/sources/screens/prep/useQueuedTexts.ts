import type { ChecklistKind } from '@cuelamp/core';
import { useQueueState } from '@/sync/useSyncState';

/** The `text` of each queued edit to a checklist. Its items and notes share one record, so the overlay cannot tell them apart. */
export function useQueuedTexts(sessionId: string, kind: ChecklistKind): unknown[] {
    return useQueueState(({ edits }) => edits)
        .filter(({ payload }) => payload.sessionId === sessionId && payload.kind === kind)
        .map(({ payload }) => payload.text);
}
