import type { Updateable } from 'kysely';
import type { Database, Tables } from '../../../storage/database';

const STATE_COLUMNS = ['encryptedAccessUrl', 'completeThrough', 'requestTimes'] as const;

/** Reads the server-only columns of the workspace's bank connection. */
export function findConnectionState(database: Database, workspaceId: string) {
    return database
        .selectFrom('bankConnections')
        .select(STATE_COLUMNS)
        .where('workspaceId', '=', workspaceId)
        .executeTakeFirst();
}

export async function updateConnectionState(
    database: Database,
    workspaceId: string,
    patch: Pick<Updateable<Tables['bankConnections']>, (typeof STATE_COLUMNS)[number]>,
): Promise<void> {
    await database.updateTable('bankConnections').set(patch).where('workspaceId', '=', workspaceId).execute();
}
