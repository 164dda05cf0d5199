import {
    canEditPatch,
    planRecall,
    savedPatchDeleteEdit,
    savedPatchType,
    type Cable,
    type RecallPlan,
    type SavedPatch,
} from '@cuelamp/core';
import { useMemo } from 'react';
import { IconButton } from '@/components/IconButton';
import { ListScreen, type ListSection } from '@/components/ListScreen';
import { Row, type RowProps } from '@/components/Row';
import { useAction } from '@/hooks/useAction';
import type { ScreenParams } from '@/navigation/appArea';
import { useRecord } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { patchText } from '@/text/patch';
import { MissingRecordScreen } from './MissingRecordScreen';
import { describePort } from './portDescriptions';
import { RecallSummary } from './RecallSummary';
import { useDeleteAction } from './useDeleteAction';
import { usePatch, type PatchState } from './usePatch';
import { useSavePatch } from './useSavePatch';

const text = patchText.recall;

const STEP_ICONS = {
    toPull: { icon: 'remove-circle-outline', iconColor: 'red' },
    toAdd: { icon: 'add-circle-outline', iconColor: 'green' },
    skipped: { icon: 'alert-circle-outline', iconColor: 'amber' },
    inPlace: { icon: 'checkmark-circle-outline', iconColor: 'secondary' },
} as const;

type CableSection = ListSection<{ id: string; rowProps: RowProps }>;

function buildSection(
    step: keyof typeof STEP_ICONS,
    cables: { toPortId: string; fromName: string; toName: string }[],
): CableSection {
    const items = cables.map(({ toPortId, fromName, toName }) => ({
        id: toPortId,
        rowProps: { ...STEP_ICONS[step], title: fromName, subtitle: text.to(toName) },
    }));
    return { key: step, title: text[step], accessory: patchText.cableCount(cables.length), items };
}

function buildSections(patch: PatchState, plan: RecallPlan, roomId: string): CableSection[] {
    const addNames = ({ output, input }: Cable) => ({
        toPortId: input.id,
        fromName: describePort(patch, output, roomId),
        toName: describePort(patch, input, roomId),
    });
    return [
        buildSection('toPull', plan.cablesToPull.map(addNames)),
        buildSection('toAdd', plan.cablesToAdd.map(addNames)),
        buildSection('skipped', plan.skippedCables),
        buildSection('inPlace', plan.unchangedCables.map(addNames)),
    ];
}

function SavedPatchDetail({ savedPatch }: { savedPatch: SavedPatch }) {
    const { id, name, roomId } = savedPatch;
    const patch = usePatch();
    const canEdit = canEditPatch(useMembership());
    const plan = useMemo(() => planRecall(patch.graph, savedPatch), [patch.graph, savedPatch]);
    const sections = useMemo(() => buildSections(patch, plan, roomId), [patch, plan, roomId]);

    const savePatch = useSavePatch();
    const [replacePatch] = useAction(() => savePatch(savedPatch, savedPatch));
    const deletePatch = useDeleteAction({
        edit: savedPatchDeleteEdit,
        id,
        name,
        message: patchText.saved.deleteMessage,
    });

    return (
        <ListScreen
            title={name}
            subtitle={patch.roomsById.get(roomId)?.name}
            actions={
                canEdit && (
                    <>
                        <IconButton
                            icon="save-outline"
                            size={22}
                            label={patchText.saved.replace.action}
                            onPress={replacePatch}
                        />
                        <IconButton
                            icon="trash-outline"
                            size={22}
                            label={patchText.saved.delete}
                            onPress={deletePatch}
                        />
                    </>
                )
            }
            header={<RecallSummary savedPatch={savedPatch} plan={plan} />}
            sections={sections}
            renderRow={({ rowProps }) => <Row {...rowProps} />}
        />
    );
}

export function SavedPatchScreen({ id }: ScreenParams['SavedPatch']) {
    const isLoaded = usePatch((patch) => patch.isLoaded);
    const read = useRecord(savedPatchType, id);
    if (!read.record || !isLoaded) return <MissingRecordScreen recordType={savedPatchType} read={read} />;
    return <SavedPatchDetail savedPatch={read.record} />;
}
