import { z } from 'zod';
import { defineDownload } from '../api/endpoint';
import { idSchema } from '../fields';
import { allowEveryMember } from '../team/permissions';

export const patchSheetDownload = defineDownload({
    title: 'Download a room’s patch sheet',
    path: 'rooms/:id/patch-sheet',
    input: z.object({ id: idSchema }),
    isAllowed: allowEveryMember,
});
