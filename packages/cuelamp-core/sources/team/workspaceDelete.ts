import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../api/endpoint';
import { deleteConfirmationSchema } from '../auth/account';
import { isOwner } from './permissions';

export const workspaceDeleteEndpoint = defineWorkspaceEndpoint({
    title: 'Delete the studio with all of its records and files',
    method: 'POST',
    path: 'delete',
    input: deleteConfirmationSchema,
    output: z.object({}),
    isAllowed: isOwner,
});
