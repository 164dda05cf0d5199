import {
    buildPortDrafts,
    DEVICE_KINDS,
    deviceCreateEdit,
    getStartingPorts,
    nameSchema,
    portGroupsSchema,
    roomType,
    type DeviceKind,
    type Room,
} from '@cuelamp/core';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ChipGroup } from '@/components/ChipGroup';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { createId } from '@/device/ids';
import type { ScreenParams } from '@/navigation/appArea';
import { replaceScreen } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { patchText } from '@/text/patch';
import { DEVICE_KIND_OPTIONS } from './deviceKindOptions';
import { MissingRecordScreen } from './MissingRecordScreen';
import { PortGroupFields } from './PortGroupFields';
import { usePatch } from './usePatch';

const formSchema = z.object({ name: nameSchema, kind: z.enum(DEVICE_KINDS), groups: portGroupsSchema });

function DeviceAddForm({ room }: { room: Room }) {
    const submitEdit = useSubmitEdit();
    const form = useSubmitForm({
        schema: formSchema,
        defaultValues: { name: '', kind: 'microphone', groups: getStartingPorts('microphone') },
        async onSubmit({ groups, ...device }) {
            const id = createId();
            const ports = buildPortDrafts(groups, createId);
            await submitEdit(deviceCreateEdit, { ...device, id, roomId: room.id, ports });
            replaceScreen('Device', { id });
        },
    });
    useDiscardGuard(form);
    const kind = useWatch({ control: form.control, name: 'kind' });

    function selectKind(nextKind: DeviceKind): void {
        const hasEditedPorts = JSON.stringify(form.getValues('groups')) !== JSON.stringify(getStartingPorts(kind));
        if (!hasEditedPorts) form.setValue('groups', getStartingPorts(nextKind));
        form.setValue('kind', nextKind);
    }

    return (
        <Screen title={patchText.addDevice} subtitle={room.name}>
            <Section isPadded>
                <TextField control={form.control} name="name" label={patchText.form.name} autoCorrect={false} />
                <FieldFrame label={patchText.form.kind}>
                    <ChipGroup
                        label={patchText.form.kind}
                        options={DEVICE_KIND_OPTIONS}
                        value={kind}
                        onChange={selectKind}
                    />
                </FieldFrame>
            </Section>
            <FormProvider {...form}>
                {/* The key resets which signals are shown. */}
                <PortGroupFields key={kind} />
            </FormProvider>
            <Callout message={form.formError} />
            <Button label={patchText.addDevice} isBusy={form.isSubmitting} onPress={form.submit} />
        </Screen>
    );
}

export function DeviceAddScreen({ roomId }: ScreenParams['DeviceAdd']) {
    const room = usePatch(({ roomsById }) => roomsById.get(roomId));
    return room ? <DeviceAddForm room={room} /> : <MissingRecordScreen recordType={roomType} />;
}
