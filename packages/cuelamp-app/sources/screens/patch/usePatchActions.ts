import {
    connectionCreateEdit,
    connectionsUpdateEdit,
    formatPortName,
    patchRecallEdit,
    planRecall,
    portDisconnectEdit,
    toCableIds,
    type Cable,
    type SavedPatch,
} from '@cuelamp/core';
import { showToast } from '@/components/overlays/toast';
import { createId } from '@/device/ids';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { patchText } from '@/text/patch';
import { describeReplacedSource } from './portDescriptions';
import { usePatch } from './usePatch';

/** The edits that move cables. Each ends with a toast whose Undo restores the previous sources. */
export function usePatchActions() {
    const patch = usePatch();
    const { graph } = patch;
    const submitEdit = useSubmitEdit();

    /** `graph` is the one from before the edit, because this closure belongs to the render that handled the tap. */
    function offerUndo(message: string, changedCables: Cable[]): void {
        const inputIds = new Set(changedCables.map(({ input }) => input.id));
        const cables = [...inputIds].map((toPortId) => ({
            toPortId,
            fromPortId: graph.connectionsByInputId.get(toPortId)?.fromPortId ?? null,
        }));
        showToast(message, () => submitEdit(connectionsUpdateEdit, { cables }));
    }

    async function connectCable(cable: Cable): Promise<void> {
        await submitEdit(connectionCreateEdit, { id: createId(), ...toCableIds(cable) });
        const message = patchText.port.connectedToast(
            formatPortName(graph, cable.output),
            formatPortName(graph, cable.input),
            describeReplacedSource(patch, cable),
        );
        offerUndo(message, [cable]);
    }

    async function disconnectCable(cable: Cable): Promise<void> {
        await submitEdit(portDisconnectEdit, { id: cable.input.id });
        offerUndo(patchText.port.disconnectedToast(formatPortName(graph, cable.input)), [cable]);
    }

    async function connectRun(cables: Cable[]): Promise<void> {
        await submitEdit(connectionsUpdateEdit, { cables: cables.map(toCableIds) });
        offerUndo(patchText.run.done(cables.length), cables);
    }

    async function recallPatch(savedPatch: SavedPatch): Promise<void> {
        const { cablesToPull, cablesToAdd, skippedCables } = planRecall(graph, savedPatch);
        await submitEdit(patchRecallEdit, { id: savedPatch.id });
        offerUndo(patchText.recall.done(skippedCables.length), [...cablesToPull, ...cablesToAdd]);
    }

    return { connectCable, disconnectCable, connectRun, recallPatch };
}
