import { buildPortDrafts, getStartingPorts, portGroupsSchema, portsAddEdit, type Device } from '@cuelamp/core';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { createId } from '@/device/ids';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';
import { patchText } from '@/text/patch';
import { PortGroupFields } from './PortGroupFields';

export function PortsAddSheet({ device, onClose }: { device: Device; onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const form = useSubmitForm({
        schema: z.object({ groups: portGroupsSchema }),
        defaultValues: { groups: getStartingPorts('other') },
        async onSubmit({ groups }) {
            await submitEdit(portsAddEdit, { id: device.id, ports: buildPortDrafts(groups, createId) });
            onClose();
        },
    });
    return (
        <Sheet title={patchText.device.addPorts} subtitle={device.name} isDirty={form.isDirty} onClose={onClose}>
            <FormProvider {...form}>
                <PortGroupFields />
            </FormProvider>
            <Callout message={form.formError} />
            <Button label={commonText.add} isBusy={form.isSubmitting} onPress={form.submit} />
        </Sheet>
    );
}
