import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryPatch } from '../../../../test/support/memoryPatch';
import { createPatchEditArbitrary, listPatchViolations } from '../../../../test/support/patchArbitraries';
import { getEdit } from '../catalog';
import { deriveId } from '../ids';
import { addMinutes } from '../time/instants';
import { connectionType } from './connection';
import { connectionsUpdateEdit } from './connectionsUpdate';
import { deviceType } from './device';
import { patchRecallEdit } from './patchRecall';
import { patchSaveEdit } from './patchSave';
import { portType } from './port';

const SAVED_PATCH_ID = deriveId('vocals');

function createTwoRoomPatch() {
    const patch = createMemoryPatch();
    const cables = patch.buildCables(['Tube mic · Out > Preamp · Mic 1']);
    patch.applyEdit(patchSaveEdit, { id: SAVED_PATCH_ID, roomId: patch.roomId, kind: 'named', name: 'Vocals', cables });
    return { ...patch, booth: patch.addRoom('Booth') };
}

function receiveEdit(patch, { editName, input, ageMinutes }) {
    patch.tryEdit(getEdit(editName), input, { editedAt: addMinutes(patch.defaultContext.now, -ageMinutes) });
}

function listRoutesAfter(edits) {
    const patch = createTwoRoomPatch();
    for (const edit of edits) receiveEdit(patch, edit);
    return patch.listRoutes();
}

const template = createTwoRoomPatch();

test('after any order of edits, each input has at most one source, from an output that exists', () => {
    const edits = fc.array(createPatchEditArbitrary([template, template.booth]), { minLength: 30, maxLength: 50 });
    fc.assert(
        fc.property(edits, (receivedEdits) => {
            const patch = createTwoRoomPatch();
            for (const edit of receivedEdits) {
                receiveEdit(patch, edit);

                expect(listPatchViolations(...[deviceType, portType, connectionType].map(patch.listRecords))).toEqual(
                    [],
                );
            }
        }),
        { numRuns: 50 },
    );
});

test('connects, disconnects and recalls give the result of their tap order in any sync order', () => {
    const pickPortId = (...names) => fc.constantFrom(...names.map(template.getPortId));
    const cable = fc.record({
        fromPortId: fc.option(pickPortId('Tube mic · Out', 'Ribbon mic · Out'), { freq: 3 }),
        toPortId: pickPortId('Preamp · Mic 1', 'Preamp · Mic 2', 'Preamp · Mic 3'),
    });
    const repatch = fc
        .uniqueArray(cable, { selector: ({ toPortId }) => toPortId, minLength: 1, maxLength: 2 })
        .map((cables) => ({ editName: connectionsUpdateEdit.name, input: { cables } }));
    const recall = fc.constant({ editName: patchRecallEdit.name, input: { id: SAVED_PATCH_ID } });
    const tap = fc.record({ edit: fc.oneof({ arbitrary: repatch, weight: 4 }, recall), syncRank: fc.nat() });
    fc.assert(
        fc.property(fc.array(tap, { minLength: 2, maxLength: 8 }), (taps) => {
            const tapOrder = taps.map(({ edit, syncRank }, index) => ({ ...edit, syncRank, ageMinutes: 30 - index }));
            const syncOrder = tapOrder.toSorted((left, right) => left.syncRank - right.syncRank);

            expect(listRoutesAfter(syncOrder)).toEqual(listRoutesAfter(tapOrder));
        }),
        { numRuns: 60 },
    );
});
