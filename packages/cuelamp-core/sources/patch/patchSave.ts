import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, nameSchema } from '../fields';
import { deriveId } from '../ids';
import { createDuplicateIdRefusal, createRecord, updateRecord } from '../records/changes';
import { findRecord, getRecord, type Reading } from '../records/reads';
import { createInvalidInputRefusal, Refusal } from '../refusal';
import { roomType } from '../schedule/room';
import { sessionType } from '../schedule/session';
import { createCablesSchema } from './connection';
import { canEditPatch } from './device';
import { formatPortName, type PatchGraph } from './patchGraph';
import { loadRoomGraph } from './patchGraphLoad';
import {
    describeSavedPatch,
    savedPatchKindSchema,
    savedPatchType,
    type SavedCable,
    type SavedPatch,
} from './savedPatch';

const inputSchema = z.object({
    /** Used for kind "named". The other kinds derive their id, so that two devices write the same record. */
    id: idSchema,
    roomId: idSchema,
    kind: savedPatchKindSchema,
    name: nameSchema.optional(),
    sessionId: idSchema.nullish(),
    /** The cables that the member saw, which an edit that waits in the queue must not lose to later repatching. */
    cables: createCablesSchema(idSchema),
});
type Input = z.infer<typeof inputSchema>;

function* resolveIdentity(input: Input): Reading<Pick<SavedPatch, 'id' | 'name' | 'sessionId'>> {
    const { id, roomId, kind, name, sessionId } = input;
    if (kind === 'default') return { id: deriveId('default-patch', roomId), name: 'Room default', sessionId: null };
    if (kind === 'named') {
        if (!name) throw createInvalidInputRefusal('Give the patch a name.', 'name');
        return { id, name, sessionId: null };
    }
    if (!sessionId) throw createInvalidInputRefusal('Choose a session.', 'sessionId');
    const session = yield* getRecord(sessionType, sessionId);
    return { id: deriveId('session-patch', roomId, sessionId), name: session.clientName, sessionId };
}

/** Omits a cable whose port was deleted before the edit arrived. */
function addCableNames(graph: PatchGraph, cables: Input['cables']): SavedCable[] {
    return cables.flatMap((cable) => {
        const [output, input] = [graph.ports.get(cable.fromPortId), graph.ports.get(cable.toPortId)];
        if (!output || !input) return [];
        return { ...cable, fromName: formatPortName(graph, output), toName: formatPortName(graph, input) };
    });
}

/** Creates a saved patch, or replaces the one with the same identity. */
export const patchSaveEdit = defineEdit({
    name: 'patch.save',
    title: 'Save a patch',
    method: 'POST',
    path: 'saved-patches',
    input: inputSchema,
    isAllowed: canEditPatch,
    *decide(input, { actor, editedAt }) {
        const room = yield* getRecord(roomType, input.roomId);
        const identity = yield* resolveIdentity(input);
        const existing = yield* findRecord(savedPatchType, identity.id);
        if (existing && (existing.roomId !== room.id || existing.kind !== input.kind)) throw createDuplicateIdRefusal();
        if (existing && existing.savedAt > editedAt)
            throw new Refusal('superseded', 'Someone saved this patch after you did, so their version stands.');

        const cables = addCableNames(yield* loadRoomGraph(room.id, input.cables), input.cables);
        const fields = {
            ...identity,
            roomId: room.id,
            kind: input.kind,
            cables,
            savedBy: actor.memberId,
            savedAt: editedAt,
        };
        return {
            changes: [existing ? updateRecord(savedPatchType, existing, fields) : createRecord(savedPatchType, fields)],
            summary: `Save ${room.name} as ${describeSavedPatch(fields)}`,
            historySubjects: { recordType: roomType, ids: [room.id] },
        };
    },
});
