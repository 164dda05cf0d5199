import { Refusal } from '@cuelamp/core';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../edits/transaction';
import { hashSecret } from '../../security/secrets';
import type { Database } from '../../storage/database';
import { createKeyedQueue } from './keyedQueue';
import { verifyPassword } from './passwords';
import type { UserRow } from './tables';
import { createThrottle } from './throttle';
import { lockUser } from './users';

interface PasswordAttempt {
    email: string;
    password: string;
    ipAddress: string;
    /** The message of the refusal for a wrong password or an unknown email. */
    failureMessage: string;
}

function createWrongCredentialsRefusal({ failureMessage }: PasswordAttempt): Refusal {
    return new Refusal('wrong_credentials', failureMessage, { status: 401, field: 'password' });
}

/** `addressHash` is null unless the user has signed in from `ipAddress` before. */
function findUserWithAddress(database: Database, { email, ipAddress }: PasswordAttempt) {
    return database
        .selectFrom('users')
        .leftJoin('signInAddresses', (join) =>
            join.onRef('userId', '=', 'users.id').on('addressHash', '=', hashSecret(ipAddress)),
        )
        .selectAll('users')
        .select('addressHash')
        .where('email', '=', email)
        .executeTakeFirst();
}

async function recordSignInAddress(database: Database, userId: string, ipAddress: string, now: string): Promise<void> {
    await database
        .insertInto('signInAddresses')
        .values({ userId, addressHash: hashSecret(ipAddress), lastUsedAt: now })
        .onConflict((conflict) => conflict.columns(['userId', 'addressHash']).doUpdateSet({ lastUsedAt: now }))
        .execute();
}

/**
 * Guesses are limited per email and IP address, and per email over all addresses. The second limit exempts the
 * addresses that the user has signed in from, and no limit covers a whole address, so guessing cannot lock out a studio.
 */
export function createPasswordCheck(context: ServerContext) {
    const { database, services } = context;
    const addressThrottle = createThrottle(database, {
        name: 'password-address',
        maxAttempts: 10,
        windowSeconds: 15 * 60,
    });
    const emailThrottle = createThrottle(database, { name: 'password-email', maxAttempts: 30, windowSeconds: 15 * 60 });
    // One attempt per address at a time, so that a flood from one address cannot fill the hashing queue.
    const runInAddressQueue = createKeyedQueue();

    async function verifyAttempt(attempt: PasswordAttempt): Promise<UserRow> {
        const { email, password, ipAddress } = attempt;
        const addressKey = `${email} ${ipAddress}`;
        await addressThrottle.countAttempt(addressKey);
        const user = await findUserWithAddress(database, attempt);
        await emailThrottle.countAttempt(email, { isExempt: Boolean(user?.addressHash) });

        const isCorrect = await verifyPassword(user?.passwordHash, password);
        if (!user || !isCorrect) throw createWrongCredentialsRefusal(attempt);
        await addressThrottle.resetAttempts(addressKey);
        await emailThrottle.resetAttempts(email);
        return user;
    }

    /** Verifies the password, then runs `work` in a transaction that holds the user's lock. */
    return async function runWithPassword<Result>(
        attempt: PasswordAttempt,
        work: (transaction: Transaction, user: UserRow) => Promise<Result>,
    ): Promise<Result> {
        const verifiedUser = await runInAddressQueue(attempt.ipAddress, () => verifyAttempt(attempt));
        return runTransaction(context, async (transaction) => {
            const user = await lockUser(transaction, verifiedUser.id);
            // The password may have been changed while this attempt was being verified.
            if (user.passwordHash !== verifiedUser.passwordHash) throw createWrongCredentialsRefusal(attempt);
            await recordSignInAddress(transaction.database, user.id, attempt.ipAddress, services.clock.getNow());
            return work(transaction, user);
        });
    };
}
