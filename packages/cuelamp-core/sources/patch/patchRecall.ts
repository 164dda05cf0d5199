import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { formatCount } from '../plural';
import { getRecord } from '../records/reads';
import { canEditPatch } from './device';
import { loadRoomGraph } from './patchGraphLoad';
import { planRecall } from './recallPlan';
import { describeSavedPatch, savedPatchType } from './savedPatch';
import { assignSources, type SourceAssignment } from './sourceAssignment';

export const patchRecallEdit = defineEdit({
    name: 'patch.recall',
    title: 'Recall a saved patch',
    method: 'POST',
    path: 'saved-patches/:id/recall',
    input: z.object({ id: idSchema }),
    isAllowed: canEditPatch,
    *decide({ id }, context) {
        const savedPatch = yield* getRecord(savedPatchType, id);
        const graph = yield* loadRoomGraph(savedPatch.roomId, savedPatch.cables);
        const { cablesToPull, cablesToAdd, unchangedCables, skippedCables } = planRecall(graph, savedPatch);

        // Every input of the room is assigned, so that the recall also wins over an earlier edit that arrives later.
        const roomInputs = [...graph.ports.values()].filter(
            ({ roomId, direction }) => roomId === savedPatch.roomId && direction === 'input',
        );
        const assignmentsByInputId = new Map<string, SourceAssignment>();
        for (const input of [...roomInputs, ...cablesToPull.map((cable) => cable.input)])
            assignmentsByInputId.set(input.id, { input, output: null });
        for (const cable of [...unchangedCables, ...cablesToAdd]) assignmentsByInputId.set(cable.input.id, cable);

        const skipped = skippedCables.length > 0 ? `, skip ${skippedCables.length} whose gear has gone` : '';
        const steps = `pull ${formatCount(cablesToPull.length, 'cable')}, add ${cablesToAdd.length}${skipped}`;
        const summary = `Recall ${describeSavedPatch(savedPatch)}: ${steps}`;
        return assignSources(graph, [...assignmentsByInputId.values()], summary, context);
    },
});
