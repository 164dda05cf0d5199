import { z } from 'zod';
import { flagSchema, idSchema, instantSchema, nameSchema } from '../fields';
import { defineList } from '../records/list';
import type { Filter } from '../records/query';
import { baseRecordSchema, defineRecordType } from '../records/recordType';

/** A room has at most one default, and at most one patch per session. */
export const savedPatchKindSchema = z.enum(['named', 'default', 'session']);
export type SavedPatchKind = z.infer<typeof savedPatchKindSchema>;

const savedCableSchema = z.object({
    fromPortId: idSchema,
    toPortId: idSchema,
    /** The device and port names at the time of saving, which identify an end that is later deleted. */
    fromName: z.string(),
    toName: z.string(),
});
export type SavedCable = z.infer<typeof savedCableSchema>;

const savedPatchSchema = baseRecordSchema.extend({
    roomId: idSchema,
    kind: savedPatchKindSchema,
    name: nameSchema,
    sessionId: idSchema.nullable(),
    cables: z.array(savedCableSchema),
    savedBy: idSchema,
    savedAt: instantSchema,
});
export type SavedPatch = z.infer<typeof savedPatchSchema>;

export const savedPatchType = defineRecordType({
    collection: 'saved-patches',
    label: 'saved patch',
    schema: savedPatchSchema,
    getReadFilter: () => ({}),
});

function buildKindFilter(isForSession: boolean | undefined): Filter<SavedPatch> {
    if (isForSession === undefined) return {};
    return { kind: isForSession ? 'session' : { in: ['named', 'default'] } };
}

export const savedPatchList = defineList({
    recordType: savedPatchType,
    params: z
        .object({ roomId: idSchema, sessionId: idSchema, isForSession: flagSchema, savedFrom: instantSchema })
        .partial(),
    buildQuery: ({ roomId, sessionId, isForSession, savedFrom }) => ({
        where: { roomId, sessionId, savedAt: { gte: savedFrom }, ...buildKindFilter(isForSession) },
        orderBy: { field: 'savedAt', direction: 'desc' },
    }),
});

/** Names a saved patch inside a summary. */
export function describeSavedPatch({ kind, name }: Pick<SavedPatch, 'kind' | 'name'>): string {
    if (kind === 'default') return 'the default patch';
    return kind === 'session' ? `the patch for ${name}` : `the patch “${name}”`;
}
