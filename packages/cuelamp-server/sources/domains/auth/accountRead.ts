import { isOwner, isSoleOwner, type Account } from '@cuelamp/core';
import type { Database } from '../../storage/database';
import { readWorkspace } from '../../storage/recordRead';
import { listMemberships } from '../team/membershipList';
import { getUser } from './users';

export async function readAccount(database: Database, userId: string): Promise<Account> {
    const { id, email, name, passwordHash } = await getUser(database, userId);
    const memberships = await listMemberships(database, userId);
    const soleOwnedWorkspaces: Account['soleOwnedWorkspaces'] = [];
    for (const membership of memberships.filter(isOwner)) {
        if (await readWorkspace(database, membership.id, isSoleOwner(membership.memberId))) {
            soleOwnedWorkspaces.push({ id: membership.id, name: membership.name });
        }
    }
    return { id, email, name, hasPassword: passwordHash !== null, soleOwnedWorkspaces };
}
