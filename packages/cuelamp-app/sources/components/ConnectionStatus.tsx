import { useConnectionState, useQueueState } from '@/sync/useSyncState';
import { joinDetails } from '@/text/joinDetails';
import { syncText } from '@/text/sync';
import { AppText } from './AppText';
import { Dot } from './Dot';
import { Inline } from './Stack';

const STATUS_COLORS = { live: 'green', connecting: 'secondary', offline: 'amber' } as const;

/** `subtitle` replaces the status while there is nothing to report. */
export function ConnectionStatus({ subtitle }: { subtitle?: string }) {
    const { status } = useConnectionState();
    // An edit on its first attempt over a live connection is not reported as waiting.
    const waitingCount = useQueueState(({ edits }) => (status === 'offline' || edits[0]?.attempts ? edits.length : 0));
    if (subtitle && status !== 'offline' && waitingCount === 0) {
        return (
            <AppText variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {subtitle}
            </AppText>
        );
    }
    const color = waitingCount > 0 ? 'amber' : STATUS_COLORS[status];
    return (
        <Inline gap="xs" role="status">
            <Dot color={color} />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.4}>
                {joinDetails(syncText.status[status], waitingCount > 0 && syncText.waitingCount(waitingCount))}
            </AppText>
        </Inline>
    );
}
