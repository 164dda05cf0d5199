import { deriveId, formatDateTime } from '@cuelamp/core';
import type { LockScreen, OutboxEntry } from '@/device/lockScreen';
import type { EditQueue } from '@/sync/editQueue';
import { lockScreenText } from '@/text/lockScreen';
import { buildEndEdit } from './shiftDisplayBuild';

/**
 * Moves a tap on End from the native outbox to `queue`. An entry that native code has sent is queued as well,
 * so that the app shows the shift as closed before it can reach the server.
 */
export async function importOutboxEntry(
    lockScreen: LockScreen,
    { shiftId, tappedAt, isSent }: OutboxEntry,
    queue: EditQueue,
    timezone: string | undefined,
): Promise<void> {
    const edit = buildEndEdit(shiftId);
    await queue.appendEdit({
        ...edit,
        // The server replays the first response to a key, including the 404 for an End that overtook its clock-in.
        // A second key is safe because clocking out of a closed shift changes nothing.
        id: isSent ? edit.id : deriveId(edit.id, tappedAt),
        createdAt: tappedAt,
        summary: lockScreenText.clockOutSummary(timezone && formatDateTime(tappedAt, timezone)),
    });
    await lockScreen.removeOutboxEntry(shiftId);
}
