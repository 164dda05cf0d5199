import type { Database } from '../../storage/database';

/** Returns the ids of the deleted tokens. Pass them to `live.revokeTokens` after the commit. */
export async function deleteUserTokens(
    database: Database,
    userId: string,
    retainedTokenId?: string,
): Promise<string[]> {
    const userTokens = database.deleteFrom('authTokens').where('userId', '=', userId).returning('id');
    const query = retainedTokenId ? userTokens.where('id', '!=', retainedTokenId) : userTokens;
    return (await query.execute()).map(({ id }) => id);
}
