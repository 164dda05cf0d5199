import type { Interval, Session } from '@cuelamp/core';
import { AppText } from '@/components/AppText';
import { formatBookedDuration } from './roomSessions';

export function BookedDurationCaption({ sessions, bounds }: { sessions: Session[]; bounds: Interval }) {
    return (
        <AppText variant="caption" color="secondary">
            {formatBookedDuration(sessions, bounds)}
        </AppText>
    );
}
