import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, nameSchema } from '../fields';
import { centsSchema } from '../money/amounts';
import { formatCount } from '../plural';
import { updateRecordIfLatest } from '../records/changes';
import { findRecords, getRecord, type Reading } from '../records/reads';
import { Refusal } from '../refusal';
import { isOwnerOrManager } from '../team/permissions';
import { roomType, type Room } from './room';
import { buildSessionOverlapFilter, sessionType } from './session';

function* assertNoUpcomingSessions(room: Room, now: string): Reading<void> {
    const sessions = yield* findRecords(sessionType, {
        ...buildSessionOverlapFilter(now, undefined),
        roomId: room.id,
        status: { not: 'cancelled' },
    });
    if (sessions.length === 0) return;
    throw new Refusal(
        'room_in_use',
        `${room.name} has ${formatCount(sessions.length, 'upcoming session')} to move or cancel first.`,
    );
}

function getSummaryVerb(archived: boolean | undefined): string {
    if (archived === undefined) return 'Edit';
    return archived ? 'Archive' : 'Restore';
}

export const roomUpdateEdit = defineEdit({
    name: 'room.update',
    title: 'Edit a room',
    method: 'PATCH',
    path: 'rooms/:id',
    input: z.object({
        id: idSchema,
        name: nameSchema.optional(),
        hourlyRate: centsSchema.nullish(),
        archived: z.boolean().optional(),
    }),
    isAllowed: isOwnerOrManager,
    *decide({ id, ...patch }, { editedAt, now }) {
        const room = yield* getRecord(roomType, id);
        if (patch.archived) yield* assertNoUpcomingSessions(room, now);
        return {
            changes: [updateRecordIfLatest(roomType, room, patch, editedAt)],
            summary: `${getSummaryVerb(patch.archived)} the room ${patch.name ?? room.name}`,
        };
    },
});
