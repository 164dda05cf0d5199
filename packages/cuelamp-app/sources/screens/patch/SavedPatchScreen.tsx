import { canEditPatch, planRecall, savedPatchType, type SavedPatch } from '@cuelamp/core';
import { useMemo, useState } from 'react';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import type { ScreenParams } from '@/navigation/appArea';
import { useRecord } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { patchText } from '@/text/patch';
import { MissingRecordScreen } from './MissingRecordScreen';
import { buildRecallSections, type RecallStep } from './recallSections';
import { RecallSummary } from './RecallSummary';
import { SavedPatchOptionsSheet } from './SavedPatchOptionsSheet';
import { usePatch } from './usePatch';

const STEP_ICONS = {
    toPull: { icon: 'remove-circle-outline', iconColor: 'red' },
    toAdd: { icon: 'add-circle-outline', iconColor: 'green' },
    skipped: { icon: 'alert-circle-outline', iconColor: 'amber' },
    inPlace: { icon: 'checkmark-circle-outline', iconColor: 'secondary' },
} as const;

/** A cable to pull or to add can be ticked off while working at the rack. The tick is not saved. */
function RecallStepRow({ step, isChecked, onToggle }: { step: RecallStep; isChecked: boolean; onToggle(): void }) {
    const rowProps = { ...STEP_ICONS[step.status], title: step.fromName, subtitle: patchText.recall.to(step.toName) };
    if (step.status === 'skipped' || step.status === 'inPlace') return <Row {...rowProps} />;
    return (
        <Row
            {...rowProps}
            titleColor={isChecked ? 'secondary' : undefined}
            trailing={
                isChecked ? <Icon name="checkbox" color="green" /> : <Icon name="square-outline" color="secondary" />
            }
            selection={{ role: 'checkbox', isChecked }}
            onPress={onToggle}
        />
    );
}

function SavedPatchDetail({ savedPatch }: { savedPatch: SavedPatch }) {
    const { name, roomId } = savedPatch;
    const patch = usePatch();
    const canEdit = canEditPatch(useMembership());
    const plan = useMemo(() => planRecall(patch.graph, savedPatch), [patch.graph, savedPatch]);
    const sections = useMemo(() => buildRecallSections(patch, plan, roomId), [patch, plan, roomId]);
    const [checkedSteps, setCheckedSteps] = useState<Record<string, boolean>>({});

    const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);

    return (
        <ListScreen
            title={name}
            subtitle={patch.roomsById.get(roomId)?.name}
            actions={
                canEdit && (
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={patchText.saved.options}
                        onPress={() => setIsOptionsSheetOpen(true)}
                    />
                )
            }
            header={<RecallSummary savedPatch={savedPatch} plan={plan} />}
            sections={sections}
            renderRow={(step) => (
                <RecallStepRow
                    step={step}
                    isChecked={checkedSteps[step.id] ?? false}
                    onToggle={() => setCheckedSteps({ ...checkedSteps, [step.id]: !checkedSteps[step.id] })}
                />
            )}
        >
            {isOptionsSheetOpen && (
                <SavedPatchOptionsSheet savedPatch={savedPatch} onClose={() => setIsOptionsSheetOpen(false)} />
            )}
        </ListScreen>
    );
}

export function SavedPatchScreen({ id }: ScreenParams['SavedPatch']) {
    const isLoaded = usePatch((patch) => patch.isLoaded);
    const read = useRecord(savedPatchType, id);
    if (!read.record || !isLoaded) return <MissingRecordScreen recordType={savedPatchType} read={read} />;
    return <SavedPatchDetail savedPatch={read.record} />;
}
