import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecordIfLatest } from '../records/changes';
import { findRecords } from '../records/reads';
import { isOwnerOrManager } from '../team/permissions';
import { roomType, type Room } from './room';

const MAX_ORDERED_ROOMS = 1000;

/** Rooms missing from `roomIds` follow the listed ones in their current order. Unknown ids are ignored. */
export const roomReorderEdit = defineEdit({
    name: 'room.reorder',
    title: 'Reorder the rooms',
    method: 'POST',
    path: 'rooms/reorder',
    input: z.object({ roomIds: z.array(idSchema).max(MAX_ORDERED_ROOMS, 'List at most 1,000 rooms.') }),
    isAllowed: isOwnerOrManager,
    *decide({ roomIds }, { editedAt }) {
        const rooms = yield* findRecords(roomType, {});
        const getRank = ({ id }: Room) => (roomIds.includes(id) ? roomIds.indexOf(id) : roomIds.length);
        return {
            changes: rooms
                .sort((left, right) => getRank(left) - getRank(right) || left.sortOrder - right.sortOrder)
                .map((room, sortOrder) => updateRecordIfLatest(roomType, room, { sortOrder }, editedAt)),
            summary: 'Reorder the rooms',
        };
    },
});
