import { savedPatchList, type Session } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { patchText } from '@/text/patch';

interface SessionPatchRowProps {
    session: Session;
    /** Called before the screen opens, so that a sheet can close. */
    onNavigate(): void;
}

/** Leads to the patch that is saved for `session`. Renders nothing when there is none. */
export function SessionPatchRow({ session, onNavigate }: SessionPatchRowProps) {
    const { items } = useRecords(savedPatchList, { sessionId: session.id });
    // A session that moved to another room can have a patch in each.
    const savedPatch = items.find(({ roomId }) => roomId === session.roomId) ?? items[0];
    if (!savedPatch) return null;
    return (
        <Row
            icon="git-network-outline"
            iconColor="blue"
            title={patchText.sessionPatch}
            value={patchText.cableCount(savedPatch.cables.length)}
            onPress={() => {
                onNavigate();
                openScreen('SavedPatch', { id: savedPatch.id });
            }}
        />
    );
}
