import { defineJob } from '../../../jobs/job';

/** Enqueue it in the transaction that deletes the workspace. */
export const workspaceFilesDeleteJob = defineJob<{ workspaceId: string }>({
    name: 'workspace_files_delete',
    maxAttempts: 25,
    run: ({ workspaceId }, { services }) => services.files.deleteDirectory(workspaceId),
});
