import { addMilliseconds, needsReconnecting, SECOND_MS } from '@cuelamp/core';
import { defineJob, enqueueJob } from '../../../jobs/job';
import { importBankData } from './bankImport';

/** Staggers scheduled imports, so that they do not occupy every job worker at once. */
const STAGGER_INTERVAL_MS = 10 * SECOND_MS;

export const bankImportJob = defineJob<{ workspaceId: string }>({
    name: 'bank_import',
    // Retries are for a crashed server. A provider failure waits for the next import, to save requests.
    maxAttempts: 3,
    run: ({ workspaceId }, context) => importBankData(context, workspaceId),
});

export const bankImportScheduleJob = defineJob({
    name: 'bank_import_schedule',
    maxAttempts: 3,
    schedule: '23 10,22 * * *',
    async run(_payload, context) {
        const now = context.services.clock.getNow();
        const connections = await context.database
            .selectFrom('bankConnections')
            .select(['workspaceId', 'status'])
            .execute();
        const activeConnections = connections.filter((connection) => !needsReconnecting(connection));
        for (const [index, { workspaceId }] of activeConnections.entries()) {
            const options = {
                runAt: addMilliseconds(now, index * STAGGER_INTERVAL_MS),
                deduplicationKey: `scheduled_bank_import:${workspaceId}`,
            };
            await enqueueJob(context, bankImportJob, { workspaceId }, options);
        }
    },
});
