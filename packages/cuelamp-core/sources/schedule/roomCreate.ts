import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, nameSchema } from '../fields';
import { centsSchema } from '../money/amounts';
import { createRecord } from '../records/changes';
import { findRecords } from '../records/reads';
import { isOwnerOrManager } from '../team/permissions';
import { roomType } from './room';

export const roomCreateEdit = defineEdit({
    name: 'room.create',
    title: 'Add a room',
    method: 'POST',
    path: 'rooms',
    input: z.object({ id: idSchema, name: nameSchema, hourlyRate: centsSchema.nullable().default(null) }),
    isAllowed: isOwnerOrManager,
    *decide({ id, name, hourlyRate }) {
        const [lastRoom] = yield* findRecords(
            roomType,
            {},
            { orderBy: { field: 'sortOrder', direction: 'desc' }, limit: 1 },
        );
        const sortOrder = lastRoom ? lastRoom.sortOrder + 1 : 0;
        return {
            changes: [createRecord(roomType, { id, name, hourlyRate, sortOrder, archived: false })],
            summary: `Add the room ${name}`,
        };
    },
});
