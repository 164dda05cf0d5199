import { toCableIds, type Cable, type RecallPlan, type SavedCable } from '@cuelamp/core';
import type { ListSection } from '@/components/ListScreen';
import { patchText } from '@/text/patch';
import { describePort } from './portDescriptions';
import type { PatchState } from './usePatch';

export interface RecallStep extends SavedCable {
    id: string;
    status: 'toPull' | 'toAdd' | 'skipped' | 'inPlace';
}

function buildSection(status: RecallStep['status'], cables: SavedCable[]): ListSection<RecallStep> {
    return {
        key: status,
        title: patchText.recall[status],
        accessory: patchText.cableCount(cables.length),
        items: cables.map((cable) => ({ ...cable, status, id: `${status}/${cable.fromPortId}/${cable.toPortId}` })),
    };
}

export function buildRecallSections(patch: PatchState, plan: RecallPlan, roomId: string): ListSection<RecallStep>[] {
    const addNames = (cable: Cable): SavedCable => ({
        ...toCableIds(cable),
        fromName: describePort(patch, cable.output, roomId),
        toName: describePort(patch, cable.input, roomId),
    });
    return [
        buildSection('toPull', plan.cablesToPull.map(addNames)),
        buildSection('toAdd', plan.cablesToAdd.map(addNames)),
        buildSection('skipped', plan.skippedCables),
        buildSection('inPlace', plan.unchangedCables.map(addNames)),
    ];
}
