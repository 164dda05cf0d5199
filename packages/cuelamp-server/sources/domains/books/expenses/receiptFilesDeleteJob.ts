import { defineJob } from '../../../jobs/job';

/** Deletes the files under `fileKey` unless a receipt refers to them, so it is safe when a commit's outcome is unknown. */
export const receiptFilesDeleteJob = defineJob<{ fileKey: string }>({
    name: 'receipt_files_delete',
    maxAttempts: 25,
    async run({ fileKey }, { database, services }) {
        const receipt = await database
            .selectFrom('receipts')
            .select('id')
            .where('fileKey', '=', fileKey)
            .executeTakeFirst();
        if (!receipt) await services.files.deleteDirectory(fileKey);
    },
});
