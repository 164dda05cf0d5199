import { randomUUID } from 'node:crypto';
import { generateSecret, hashSecret } from '../../security/secrets';
import type { Database } from '../../storage/database';

export async function issueToken(database: Database, userId: string, deviceName: string, now: string): Promise<string> {
    const token = generateSecret();
    await database
        .insertInto('authTokens')
        .values({ id: randomUUID(), tokenHash: hashSecret(token), userId, deviceName, createdAt: now, lastUsedAt: now })
        .execute();
    return token;
}
