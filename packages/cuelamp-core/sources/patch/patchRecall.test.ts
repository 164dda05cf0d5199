import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMemoryPatch } from '../../../../test/support/memoryPatch';
import { connectionType } from './connection';
import { connectionsUpdateEdit } from './connectionsUpdate';
import { deviceDeleteEdit } from './deviceDelete';
import { patchRecallEdit } from './patchRecall';
import { patchSaveEdit } from './patchSave';
import { portUpdateEdit } from './portUpdate';
import { planRecall } from './recallPlan';
import { savedPatchType } from './savedPatch';

const EARLIER = { editedAt: '2027-06-07T11:00:00.000Z' };
const LATER = { editedAt: '2027-06-07T12:00:00.000Z' };
const SAVED_ROUTES = ['Tube mic · Out > Preamp · Mic 1', 'Preamp · Line 1 > Leveler · In'];

function savePatch(patch, cables = patch.buildCables(SAVED_ROUTES)) {
    patch.applyEdit(patchSaveEdit, { id: randomUUID(), roomId: patch.roomId, kind: 'named', name: 'Vocals', cables });
    return patch.listRecords(savedPatchType)[0];
}

test('a recall replaces the wiring of the room', () => {
    const patch = createMemoryPatch(['Ribbon mic · Out > Preamp · Mic 1', 'Preamp · Line 2 > Interface · Line 2']);

    patch.applyEdit(patchRecallEdit, savePatch(patch));

    expect(patch.listRoutes()).toEqual(SAVED_ROUTES);
});

test('a plan names the cables whose gear has gone', () => {
    const patch = createMemoryPatch();
    const savedPatch = savePatch(patch);
    patch.applyEdit(deviceDeleteEdit, { id: patch.getDeviceId('Leveler') });

    const { skippedCables } = planRecall(patch.getGraph(), savedPatch);

    expect(skippedCables).toMatchObject([{ fromName: 'Preamp · Line 1', toName: 'Leveler · In' }]);
});

test('a recall skips a cable whose port now carries another signal', () => {
    const patch = createMemoryPatch();
    const savedPatch = savePatch(patch);
    patch.applyEdit(portUpdateEdit, { id: patch.getPortId('Leveler · In'), signal: 'digital' });

    const { summary } = patch.applyEdit(patchRecallEdit, savedPatch);

    expect(summary).toBe('Recall the patch “Vocals”: pull 0 cables, add 1, skip 1 whose gear has gone');
});

test('a recall leaves the cables inside another room alone', () => {
    const patch = createMemoryPatch();
    const cables = patch.addRoom('Booth').buildCables(['Ribbon mic · Out > Preamp · Mic 4']);
    patch.applyEdit(connectionsUpdateEdit, { cables });

    patch.applyEdit(patchRecallEdit, savePatch(patch, []));

    expect(patch.listRecords(connectionType)).toMatchObject(cables);
});

test('a plan pulls the cable that occupies the far input of a saved tie line', () => {
    const patch = createMemoryPatch();
    const boothCable = patch.addRoom('Booth').buildCable('Ribbon mic · Out', 'Preamp · Mic 4');
    const savedPatch = savePatch(patch, [{ ...boothCable, fromPortId: patch.getPortId('Tube mic · Out') }]);
    patch.applyEdit(connectionsUpdateEdit, { cables: [boothCable] });

    const { cablesToPull } = planRecall(patch.getGraph(), savedPatch);

    expect(cablesToPull).toMatchObject([{ output: { id: boothCable.fromPortId } }]);
});

test('a recall that arrives late says how many inputs kept a later change', () => {
    const patch = createMemoryPatch();
    patch.applyEdit(connectionsUpdateEdit, { cables: patch.buildCables(['Ribbon mic · Out > Preamp · Mic 1']) }, LATER);

    const { summary } = patch.applyEdit(patchRecallEdit, savePatch(patch), EARLIER);

    expect(summary).toMatch(/, except 1 input repatched later$/);
});

test('two saves of the default write one record', () => {
    const patch = createMemoryPatch();
    const target = { roomId: patch.roomId, kind: 'default' };
    patch.applyEdit(patchSaveEdit, { ...target, id: randomUUID(), cables: patch.buildCables(SAVED_ROUTES) }, EARLIER);

    patch.applyEdit(patchSaveEdit, { ...target, id: randomUUID(), cables: [] }, LATER);

    expect(patch.listRecords(savedPatchType)).toMatchObject([{ cables: [] }]);
});

test('an earlier save of the default that arrives later is refused', () => {
    const patch = createMemoryPatch();
    const target = { roomId: patch.roomId, kind: 'default', cables: [] };
    patch.applyEdit(patchSaveEdit, { ...target, id: randomUUID() }, LATER);

    expect(patch.tryEdit(patchSaveEdit, { ...target, id: randomUUID() }, EARLIER).code).toBe('superseded');
});

test.for([
    ['named', 'name'],
    ['session', 'sessionId'],
])('saving as kind "%s" requires %s', ([kind, field]) => {
    const patch = createMemoryPatch();

    const refusal = patch.tryEdit(patchSaveEdit, { id: randomUUID(), roomId: patch.roomId, kind, cables: [] });

    expect(refusal).toMatchObject({ status: 400, field });
});
