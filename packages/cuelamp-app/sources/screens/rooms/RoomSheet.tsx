import {
    amountTextSchema,
    formatDecimalAmount,
    nameSchema,
    roomCreateEdit,
    roomUpdateEdit,
    type Room,
} from '@cuelamp/core';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { pickChangedFields } from '@/components/forms/pickChangedFields';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { createId } from '@/device/ids';
import { useAction } from '@/hooks/useAction';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';
import { roomsText } from '@/text/rooms';

const roomFormSchema = z.object({
    name: nameSchema,
    hourlyRate: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(amountTextSchema.nullable()),
});

/** Edits `room`, or adds a room when it is absent. */
export function RoomSheet({ room, onClose }: { room?: Room; onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: roomFormSchema,
        defaultValues: {
            name: room?.name ?? '',
            hourlyRate: typeof room?.hourlyRate === 'number' ? formatDecimalAmount(room.hourlyRate) : '',
        },
        async onSubmit(values) {
            if (room) await submitEdit(roomUpdateEdit, { id: room.id, ...pickChangedFields(values, room) });
            else await submitEdit(roomCreateEdit, { id: createId(), ...values });
            onClose();
        },
    });
    const [archiveRoom] = useAction(async ({ id, name }: Room) => {
        await submitEdit(roomUpdateEdit, { id, archived: true });
        onClose();
        showToast(roomsText.archivedToast(name), () => submitEdit(roomUpdateEdit, { id, archived: false }));
    });

    return (
        <Sheet title={room ? roomsText.edit : roomsText.add} isDirty={isDirty} onClose={onClose}>
            <Section isPadded>
                <TextField
                    control={control}
                    name="name"
                    label={roomsText.name}
                    placeholder={roomsText.namePlaceholder}
                    autoCapitalize="words"
                    autoFocus={!room}
                    onSubmitEditing={submit}
                />
                <AmountField
                    control={control}
                    name="hourlyRate"
                    label={roomsText.hourlyRate}
                    hint={roomsText.hourlyRateHint}
                    onSubmitEditing={submit}
                />
            </Section>
            <Callout message={formError} />
            <Button label={commonText.save} isBusy={isSubmitting} onPress={submit} />
            {room && (
                <Section>
                    <Row
                        icon="archive-outline"
                        title={roomsText.archive}
                        titleColor="red"
                        onPress={() => archiveRoom(room)}
                    />
                </Section>
            )}
        </Sheet>
    );
}
