import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { deleteRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { roomType } from '../schedule/room';
import { canEditPatch } from './device';
import { describeSavedPatch, savedPatchType } from './savedPatch';

export const savedPatchDeleteEdit = defineEdit({
    name: 'savedPatch.delete',
    title: 'Delete a saved patch',
    method: 'DELETE',
    path: 'saved-patches/:id',
    input: z.object({ id: idSchema }),
    isAllowed: canEditPatch,
    *decide({ id }) {
        const savedPatch = yield* getRecord(savedPatchType, id);
        return {
            changes: [deleteRecord(savedPatchType, savedPatch)],
            summary: `Delete ${describeSavedPatch(savedPatch)}`,
            historySubjects: { recordType: roomType, ids: [savedPatch.roomId] },
        };
    },
});
