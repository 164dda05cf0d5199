import type { Membership } from '@cuelamp/core';
import type { Database } from '../../storage/database';

export function listMemberships(database: Database, userId: string): Promise<Membership[]> {
    return database
        .selectFrom('members')
        .innerJoin('workspaceProfiles as profile', 'profile.workspaceId', 'members.workspaceId')
        .select([
            'profile.id',
            'name',
            'currency',
            'timezone',
            'weekStart',
            'members.id as memberId',
            'role',
            'permissions',
        ])
        .where('userId', '=', userId)
        .where('active', '=', true)
        .orderBy('name')
        .execute();
}
