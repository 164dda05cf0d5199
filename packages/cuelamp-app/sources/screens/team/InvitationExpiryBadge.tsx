import { DAY_MS, getDurationMs } from '@cuelamp/core';
import { Badge } from '@/components/Badge';
import { useNow } from '@/hooks/useNow';
import { teamText } from '@/text/team';

export function InvitationExpiryBadge({ expiresAt }: { expiresAt: string }) {
    const remainingMs = getDurationMs(useNow(), expiresAt);
    if (remainingMs <= 0) return <Badge label={teamText.invitation.expired} tone="red" />;
    return <Badge label={teamText.invitation.daysLeft(Math.round(remainingMs / DAY_MS))} tone="amber" />;
}
