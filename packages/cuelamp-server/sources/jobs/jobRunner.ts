import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { ServerContext } from '../context';
import { decryptText } from '../security/encryption';
import { JOB_TIMEOUT_MS, type Job } from './job';

/** Jobs mostly wait for outside services, and a few slow ones must not delay mail. */
const JOB_CONCURRENCY = 12;
const UNLOCK_INTERVAL_MS = 30_000;

/** A worker exits when it cannot record a job's result. By default that stops the whole runner. */
const REPLACE_WORKER_PLUGIN: GraphileConfig.Plugin = {
    name: 'ReplaceWorkerPlugin',
    worker: { middleware: { poolWorkerPrematureExit: (_next, { replaceWithNewWorker }) => replaceWithNewWorker() } },
};

function createTask(job: Job, context: ServerContext): Task {
    return async (storedPayload, helpers) => {
        const { encrypted } = storedPayload as { encrypted?: string };
        const payload: unknown = encrypted && JSON.parse(decryptText(encrypted, context.settings.SECRET_KEY));
        await job.run(payload, context, { isLastAttempt: helpers.job.attempts >= job.maxAttempts });
    };
}

/** graphile-worker itself keeps the jobs of a crashed server locked for four hours. */
async function unlockAbandonedJobs({ database, logger }: ServerContext): Promise<void> {
    await sql`select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs where locked_at < now() - ${JOB_TIMEOUT_MS}::int * interval '1 millisecond'
    ))`
        .execute(database)
        .catch((error: unknown) => logger.warn({ err: error }, 'Failed to unlock abandoned jobs'));
}

/** Starts running `jobs`. The returned function waits for running jobs and stops. */
export async function startJobRunner(jobs: Job[], pool: pg.Pool, context: ServerContext): Promise<() => Promise<void>> {
    await unlockAbandonedJobs(context);
    const runner = await run({
        pgPool: pool,
        concurrency: JOB_CONCURRENCY,
        noHandleSignals: true,
        // Only with a batch delay set does stop() wait until the result of each job is recorded.
        preset: { plugins: [REPLACE_WORKER_PLUGIN], worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, context)])),
        parsedCronItems: parseCronItems(
            jobs.flatMap(({ name, schedule, maxAttempts }) =>
                schedule ? [{ task: name, match: schedule, options: { maxAttempts, backfillPeriod: 0 } }] : [],
            ),
        ),
        logger: new Logger(() => (level, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message)),
    });
    const unlockTimer = setInterval(() => void unlockAbandonedJobs(context), UNLOCK_INTERVAL_MS);
    return async () => {
        clearInterval(unlockTimer);
        await runner.stop();
    };
}
