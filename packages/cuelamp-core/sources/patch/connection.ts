import { z } from 'zod';
import { idSchema } from '../fields';
import { formatCount } from '../plural';
import type { Change } from '../records/changes';
import { defineList } from '../records/list';
import type { Filter } from '../records/query';
import { baseRecordSchema, defineRecordType } from '../records/recordType';

/** Keeps an edit that lists cables within the JSON body limit. */
const MAX_CABLES_PER_EDIT = 8000;

/** A list of cables in an edit's input, with no input twice. */
export function createCablesSchema<Source extends string | null>(fromPortId: z.ZodType<Source, Source>) {
    return z
        .array(z.object({ toPortId: idSchema, fromPortId }))
        .max(MAX_CABLES_PER_EDIT, `One change can hold at most ${formatCount(MAX_CABLES_PER_EDIT, 'cable')}.`)
        .refine(
            (cables) => new Set(cables.map(({ toPortId }) => toPortId)).size === cables.length,
            'An input takes only one source.',
        );
}

const connectionSchema = baseRecordSchema.extend({
    /** An output. */
    fromPortId: idSchema,
    /** An input. It has at most one connection. */
    toPortId: idSchema,
    fromRoomId: idSchema,
    /** Differs from `fromRoomId` on a tie line. */
    toRoomId: idSchema,
    createdBy: idSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

export const connectionType = defineRecordType({
    collection: 'connections',
    label: 'connection',
    schema: connectionSchema,
    getReadFilter: () => ({}),
});

/** Selects the connections with at least one end in the room. */
export function buildRoomConnectionFilter(roomId: string): Filter<Connection> {
    return { or: [{ fromRoomId: roomId }, { toRoomId: roomId }] };
}

export const connectionList = defineList({
    recordType: connectionType,
    params: z.object({ roomId: idSchema }).partial(),
    buildQuery: ({ roomId }) => ({ where: roomId ? buildRoomConnectionFilter(roomId) : {} }),
});

/** Returns the ids of the rooms at either end of the connections that `changes` insert or delete. */
export function listRepatchedRoomIds(changes: Change[]): string[] {
    const connections = changes
        .filter(({ collection }) => collection === connectionType.collection)
        .map(({ before, after }) => (after ?? before) as Connection);
    return [...new Set(connections.flatMap(({ fromRoomId, toRoomId }) => [fromRoomId, toRoomId]))];
}
