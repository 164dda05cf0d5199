import {
    formatPortName,
    listConnectedPorts,
    nameSchema,
    PORT_SIGNAL_LABELS,
    PORT_SIGNALS,
    portDeleteEdit,
    portSignalSchema,
    portUpdateEdit,
    type Port,
} from '@cuelamp/core';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { pickChangedFields } from '@/components/forms/pickChangedFields';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { requestSheetClose } from '@/components/overlays/SheetContent';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';
import { patchText } from '@/text/patch';
import { useDeleteAction } from './useDeleteAction';
import { usePatch } from './usePatch';

const SIGNAL_OPTIONS = PORT_SIGNALS.map((signal) => ({ value: signal, label: PORT_SIGNAL_LABELS[signal] }));

export function PortEditSheet({ port, onClose }: { port: Port; onClose(): void }) {
    const { graph } = usePatch();
    const submitEdit = useSubmitEdit();
    const [initialPort] = useState(port);
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: z.object({ label: nameSchema, signal: portSignalSchema }),
        defaultValues: { label: port.label, signal: port.signal },
        async onSubmit(values) {
            await submitEdit(portUpdateEdit, { ...pickChangedFields(values, initialPort), id: port.id });
            onClose();
        },
    });
    const name = formatPortName(graph, port);
    const deletePort = useDeleteAction({
        edit: portDeleteEdit,
        id: port.id,
        name,
        message: patchText.deletion.message(listConnectedPorts(graph, port).length),
    });

    function openPairPicker(): void {
        onClose();
        openScreen('PortPair', { id: port.id });
    }

    return (
        <Sheet title={patchText.port.edit} subtitle={name} isDirty={isDirty} onClose={onClose}>
            <Section isPadded>
                <TextField
                    control={control}
                    name="label"
                    label={patchText.form.name}
                    autoCorrect={false}
                    onSubmitEditing={submit}
                />
                <ChoiceField control={control} name="signal" label={patchText.port.signal} options={SIGNAL_OPTIONS} />
            </Section>
            <Callout message={formError} />
            <Button label={commonText.save} isBusy={isSubmitting} onPress={isDirty ? submit : onClose} />
            <Section>
                <Row
                    icon="swap-horizontal-outline"
                    iconColor="blue"
                    title={patchText.pair.title[port.direction]}
                    value={graph.pairedPortsByPortId.get(port.id)?.label ?? patchText.pair.none}
                    onPress={() => requestSheetClose({ isDirty, onClose: openPairPicker })}
                />
                <Row icon="trash-outline" title={patchText.port.delete} titleColor="red" onPress={deletePort} />
            </Section>
        </Sheet>
    );
}
