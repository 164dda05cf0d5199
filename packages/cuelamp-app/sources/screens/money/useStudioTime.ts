import { toLocalDate } from '@cuelamp/core';
import { useNow } from '@/hooks/useNow';
import { useMembership } from '@/sync/WorkspaceProvider';

/** The values that an invoice's status depends on. Renders again each minute. */
export function useStudioTime() {
    const now = useNow();
    const { timezone } = useMembership();
    return { now, timezone, today: toLocalDate(now, timezone) };
}
