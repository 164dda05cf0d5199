import type { Database } from '../../storage/database';

function selectMemberEmails(database: Database, workspaceId: string) {
    return database
        .selectFrom('members')
        .innerJoin('users', 'users.id', 'members.userId')
        .select(['email', 'displayName'])
        .where('workspaceId', '=', workspaceId);
}

/** Returns null for an unknown member and for one who deleted their account. */
export async function findMemberEmail(
    database: Database,
    workspaceId: string,
    memberId: string,
): Promise<string | null> {
    const member = await selectMemberEmails(database, workspaceId)
        .where('members.id', '=', memberId)
        .executeTakeFirst();
    return member?.email ?? null;
}

export function findActiveMemberByEmail(database: Database, workspaceId: string, email: string) {
    return selectMemberEmails(database, workspaceId)
        .where('email', '=', email)
        .where('active', '=', true)
        .executeTakeFirst();
}
