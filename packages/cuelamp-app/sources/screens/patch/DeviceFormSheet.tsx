import { copyPorts, deviceCreateEdit, deviceUpdateEdit, listDevicePorts, nameSchema, type Device } from '@cuelamp/core';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { pickChangedFields } from '@/components/forms/pickChangedFields';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { createId } from '@/device/ids';
import { replaceScreen } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';
import { patchText } from '@/text/patch';
import { DEVICE_KIND_OPTIONS } from './deviceKindOptions';
import { usePatch } from './usePatch';

export type DeviceFormMode = 'rename' | 'duplicate';

const formSchema = z.object({ name: nameSchema, kind: nameSchema });
type FormValues = z.infer<typeof formSchema>;

export function DeviceFormSheet({ device, mode, onClose }: { device: Device; mode: DeviceFormMode; onClose(): void }) {
    const { graph } = usePatch();
    const submitEdit = useSubmitEdit();
    const [initialDevice] = useState(device);

    async function updateDevice(values: FormValues): Promise<void> {
        await submitEdit(deviceUpdateEdit, { ...pickChangedFields(values, initialDevice), id: device.id });
        onClose();
    }

    async function duplicateDevice(values: FormValues): Promise<void> {
        const id = createId();
        const ports = copyPorts(listDevicePorts(graph, device.id), createId);
        await submitEdit(deviceCreateEdit, { ...values, id, roomId: device.roomId, ports });
        onClose();
        replaceScreen('Device', { id });
    }

    const isRename = mode === 'rename';
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: formSchema,
        defaultValues: { name: isRename ? device.name : patchText.device.copyName(device.name), kind: device.kind },
        onSubmit: isRename ? updateDevice : duplicateDevice,
    });

    return (
        <Sheet title={patchText.device[mode]} subtitle={device.name} isDirty={isDirty} onClose={onClose}>
            <Section isPadded>
                <TextField control={control} name="name" label={patchText.form.name} onSubmitEditing={submit} />
                <ChoiceField control={control} name="kind" label={patchText.form.kind} options={DEVICE_KIND_OPTIONS} />
            </Section>
            <Callout message={formError} />
            <Button label={isRename ? commonText.save : patchText.addDevice} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
