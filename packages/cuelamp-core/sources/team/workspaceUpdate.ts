import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { isOwner } from './permissions';
import { workspaceProfileSchema, workspaceProfileType } from './workspace';

export const workspaceDetailsSchema = workspaceProfileSchema.pick({
    name: true,
    timezone: true,
    weekStart: true,
    email: true,
    phone: true,
    address: true,
});

export const workspaceUpdateEdit = defineEdit({
    name: 'workspace.update',
    title: 'Edit the studio’s details',
    method: 'PATCH',
    path: 'workspace-profiles/:id',
    input: workspaceDetailsSchema.partial().extend({ id: idSchema }),
    isAllowed: isOwner,
    requiresConnection: true,
    *decide({ id, ...details }) {
        const profile = yield* getRecord(workspaceProfileType, id);
        return {
            changes: [updateRecord(workspaceProfileType, profile, details)],
            summary: 'Edit the studio’s details',
        };
    },
});
