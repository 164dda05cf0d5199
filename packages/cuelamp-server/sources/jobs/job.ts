import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { encryptText } from '../security/encryption';
import type { Database } from '../storage/database';

/** A job must finish within this time. After it, the job is presumed abandoned by a crashed server and runs again. */
export const JOB_TIMEOUT_MS = 5 * 60_000;

/** Attempts beyond `maxAttempts`, so that a job whose last attempt ends in a crash can still record its outcome. */
const RECOVERY_ATTEMPT_COUNT = 1;

export interface Job<Payload = unknown> {
    /** A snake_case identifier. It is stored with queued jobs, so it never changes. */
    name: string;
    /** A job that throws is retried after e^attempt seconds. `isLastAttempt` is true from this attempt on. */
    maxAttempts: number;
    /** A crontab expression in UTC. A scheduled run has no payload and happens on one server. */
    schedule?: string;
    run(payload: Payload, context: ServerContext, attempt: { isLastAttempt: boolean }): Promise<void>;
}

export function defineJob<Payload = undefined>(job: Job<Payload>): Job<Payload> {
    return job;
}

interface EnqueueOptions {
    runAt?: string;
    /** Replaces a waiting job that has the same key. */
    deduplicationKey?: string;
}

/** Pass a transaction to enqueue atomically with its writes. Payloads are stored encrypted because mail carries sign-in codes. */
export async function enqueueJob<Payload>(
    { database, settings }: { database: Database; settings: { SECRET_KEY: string } },
    job: Job<Payload>,
    payload: NoInfer<Payload>,
    { runAt, deduplicationKey }: EnqueueOptions = {},
): Promise<void> {
    const storedPayload = { encrypted: encryptText(JSON.stringify(payload ?? null), settings.SECRET_KEY) };
    await sql`select from graphile_worker.add_job(
        ${job.name}, ${JSON.stringify(storedPayload)}::json,
        max_attempts => ${job.maxAttempts + RECOVERY_ATTEMPT_COUNT}::int, run_at => ${runAt ?? null}::timestamptz, job_key => ${deduplicationKey ?? null}::text
    )`.execute(database);
}
