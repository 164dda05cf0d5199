import { getSessionStatus, type Session } from '@cuelamp/core';
import { Icon } from '@/components/Icon';
import { useNow } from '@/hooks/useNow';
import { commonText } from '@/text/common';
import { SessionStatusBadge } from '../SessionStatusBadge';

export function SessionStatusAccessory({ session, isPending }: { session: Session; isPending: boolean }) {
    const now = useNow();
    return (
        <>
            {isPending && <Icon name="cloud-upload-outline" size={18} color="amber" label={commonText.waitingToSync} />}
            <SessionStatusBadge status={getSessionStatus(session, now)} />
        </>
    );
}
