import { Refusal, type User } from '@cuelamp/core';
import type { Database } from '../../storage/database';
import { verifyPassword } from './passwords';
import type { Throttle } from './throttle';

/** Attempts are counted per email and IP address, so guesses lock out neither colleagues nor the user's other networks. */
export async function checkPassword(
    database: Database,
    throttle: Throttle,
    { email, password, ipAddress }: { email: string; password: string; ipAddress: string },
): Promise<User> {
    const throttleKey = `${email} ${ipAddress}`;
    await throttle.countAttempt(throttleKey);
    const user = await database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
    const isCorrect = await verifyPassword(user?.passwordHash, password);
    if (!user || !isCorrect) {
        throw new Refusal('wrong_credentials', 'That email and password don’t match.', {
            status: 401,
            field: 'password',
        });
    }
    await throttle.resetAttempts(throttleKey);
    return { id: user.id, email: user.email, name: user.name };
}
