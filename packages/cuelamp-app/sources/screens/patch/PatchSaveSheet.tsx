import {
    createTextSchema,
    idSchema,
    LIMITS,
    listRoomCables,
    savedPatchKindSchema,
    type Room,
    type SavedPatch,
} from '@cuelamp/core';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { commonText } from '@/text/common';
import { joinDetails } from '@/text/joinDetails';
import { patchText } from '@/text/patch';
import { SessionChoices } from './SessionChoices';
import { usePatch } from './usePatch';
import { useSavePatch } from './useSavePatch';

const text = patchText.saved;
const KIND_OPTIONS = savedPatchKindSchema.options.map((kind) => ({ value: kind, label: text.kinds[kind] }));

/** The edit's rule decides which of `name` and `sessionId` a kind requires. */
const formSchema = z.object({
    kind: savedPatchKindSchema,
    name: createTextSchema(LIMITS.nameLength).transform((name) => name || undefined),
    sessionId: idSchema.nullable(),
});

function isReplacedBy(savedPatch: SavedPatch, { kind, name, sessionId }: z.output<typeof formSchema>): boolean {
    if (savedPatch.kind !== kind) return false;
    if (kind === 'named') return savedPatch.name.toLowerCase() === name?.toLowerCase();
    return kind === 'default' || savedPatch.sessionId === sessionId;
}

interface PatchSaveSheetProps {
    room: Room;
    savedPatches: SavedPatch[];
    onClose(): void;
}

export function PatchSaveSheet({ room, savedPatches, onClose }: PatchSaveSheetProps) {
    const { graph } = usePatch();
    const savePatch = useSavePatch();
    const { control, submit, isSubmitting, formError, formState } = useSubmitForm({
        schema: formSchema,
        defaultValues: { kind: 'named', name: '', sessionId: null },
        async onSubmit(values) {
            const replacedPatch = savedPatches.find((savedPatch) => isReplacedBy(savedPatch, values));
            if (await savePatch({ ...values, roomId: room.id }, replacedPatch)) onClose();
        },
    });
    const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
    const { value: sessionId, onChange: setSessionId } = useController({ control, name: 'sessionId' }).field;

    return (
        <Sheet
            title={text.save}
            subtitle={joinDetails(room.name, patchText.cableCount(listRoomCables(graph, room.id).length))}
            isDirty={formState.dirtyFields.name}
            onClose={onClose}
        >
            <SegmentedControl label={text.saveAs} options={KIND_OPTIONS} value={kind} onChange={setKind} />
            {kind === 'named' && (
                <Section isPadded>
                    <TextField
                        control={control}
                        name="name"
                        label={patchText.form.name}
                        placeholder={text.namePlaceholder}
                        onSubmitEditing={submit}
                    />
                </Section>
            )}
            {kind === 'default' && <Callout tone="blue" icon="information-circle" message={text.defaultHint} />}
            {kind === 'session' && (
                <FieldFrame label={text.chooseSession} error={formState.errors.sessionId?.message}>
                    <SessionChoices roomId={room.id} sessionId={sessionId} onChange={setSessionId} />
                </FieldFrame>
            )}
            <Callout message={formError} />
            <Button label={commonText.save} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
