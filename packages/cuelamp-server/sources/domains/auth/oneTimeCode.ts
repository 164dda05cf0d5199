import { addMilliseconds } from '@cuelamp/core';
import type { ServerContext } from '../../context';
import { decryptText, encryptText } from '../../security/encryption';
import { generateSecret, hashSecret } from '../../security/secrets';

/** Defines a kind of random, expiring, single-use code that stands for a payload. Only the code's hash is stored. */
export function defineOneTimeCode<Payload>(purpose: string, lifetimeMs: number) {
    /** A code with a `userId` ends when that user's password changes or their account is deleted. */
    async function issueCode(
        { database, services, settings }: ServerContext,
        payload: Payload,
        userId: string | null = null,
    ): Promise<string> {
        const code = generateSecret();
        await database
            .insertInto('oneTimeCodes')
            .values({
                codeHash: hashSecret(code),
                purpose,
                userId,
                encryptedPayload: encryptText(JSON.stringify(payload), settings.SECRET_KEY),
                expiresAt: addMilliseconds(services.clock.getNow(), lifetimeMs),
            })
            .execute();
        return code;
    }

    /** Returns undefined for a code that is unknown, expired or already redeemed. */
    async function redeemCode(
        { database, services, settings }: ServerContext,
        code: string,
    ): Promise<Payload | undefined> {
        const row = await database
            .deleteFrom('oneTimeCodes')
            .where('codeHash', '=', hashSecret(code))
            .where('purpose', '=', purpose)
            .where('expiresAt', '>', services.clock.getNow())
            .returning('encryptedPayload')
            .executeTakeFirst();
        return row && JSON.parse(decryptText(row.encryptedPayload, settings.SECRET_KEY));
    }

    return { issueCode, redeemCode };
}
