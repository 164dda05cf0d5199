import { Callout } from '@/components/Callout';
import { useConnectionState } from '@/sync/useSyncState';
import { bankText } from '@/text/bank';
import { commonText } from '@/text/common';

export function OfflineCallout() {
    if (useConnectionState().status !== 'offline') return null;
    return (
        <Callout
            tone="amber"
            icon="cloud-offline-outline"
            title={commonText.needsInternet}
            message={bankText.offline}
        />
    );
}
