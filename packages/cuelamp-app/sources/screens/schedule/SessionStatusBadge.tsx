import type { SessionStatus } from '@cuelamp/core';
import { Badge } from '@/components/Badge';
import { scheduleText } from '@/text/schedule';
import type { Tone } from '@/theme';

export const SESSION_STATUS_TONES: Record<SessionStatus, Tone> = {
    tentative: 'amber',
    confirmed: 'green',
    in_progress: 'red',
    completed: 'secondary',
    cancelled: 'secondary',
};

export function SessionStatusBadge({ status }: { status: SessionStatus }) {
    return (
        <Badge
            label={scheduleText.status[status]}
            tone={SESSION_STATUS_TONES[status]}
            hasDot={status === 'in_progress'}
        />
    );
}
