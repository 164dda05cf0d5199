import { formatCount, MINUTE_MS, Refusal } from '@cuelamp/core';
import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecret } from '../../security/secrets';
import type { Database } from '../../storage/database';

interface Throttle {
    /** Counts one attempt for `key`, and throws a 429 refusal past the limit unless `isExempt`. */
    countAttempt(key: string, options?: { isExempt: boolean }): Promise<void>;
    resetAttempts(key: string): Promise<void>;
}

/** Counts attempts in PostgreSQL, so that the limit holds across servers. */
export function createThrottle(
    database: Database,
    options: { name: string; maxAttempts: number; windowSeconds: number },
): Throttle {
    const limiter = new RateLimiterPostgres({
        storeType: 'client',
        storeClient: {
            query: ({ text, values }: { text: string; values: unknown[] }) =>
                database.executeQuery(CompiledQuery.raw(text, values)),
        },
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: options.name,
        points: options.maxAttempts,
        duration: options.windowSeconds,
    });
    return {
        async countAttempt(key, { isExempt } = { isExempt: false }) {
            await limiter.consume(hashSecret(key)).catch((rejection: unknown) => {
                if (!(rejection instanceof RateLimiterRes)) throw rejection;
                if (isExempt) return;
                const delay = formatCount(Math.ceil(rejection.msBeforeNext / MINUTE_MS), 'minute');
                throw new Refusal('too_many_attempts', `Too many attempts. Try again in ${delay}.`, { status: 429 });
            });
        },
        async resetAttempts(key) {
            await limiter.delete(hashSecret(key));
        },
    };
}
