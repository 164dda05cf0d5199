import { clientCreateEdit, clientInputSchema, clientUpdateEdit, type Client } from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { pickChangedFields } from '@/components/forms/pickChangedFields';
import { EmailField, TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { createId } from '@/device/ids';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { clientsText } from '@/text/clients';
import { commonText } from '@/text/common';

const clientFormSchema = clientInputSchema.omit({ id: true });

/** Edits `client`, or adds a client when it is absent. */
export function ClientSheet({ client, onClose }: { client?: Client; onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: clientFormSchema,
        defaultValues: { name: client?.name ?? '', email: client?.email ?? '', phone: client?.phone ?? '' },
        async onSubmit(values) {
            if (client) await submitEdit(clientUpdateEdit, { id: client.id, ...pickChangedFields(values, client) });
            else await submitEdit(clientCreateEdit, { id: createId(), ...values });
            onClose();
        },
    });
    const fieldProps = { control, autoComplete: 'off', onSubmitEditing: submit } as const;
    return (
        <Sheet title={client ? clientsText.edit : clientsText.add} isDirty={isDirty} onClose={onClose}>
            <Section isPadded>
                <TextField
                    {...fieldProps}
                    name="name"
                    label={clientsText.name}
                    autoCapitalize="words"
                    autoFocus={!client}
                />
                <EmailField {...fieldProps} name="email" label={clientsText.email} />
                <TextField {...fieldProps} name="phone" label={clientsText.phone} inputMode="tel" />
            </Section>
            <Callout message={formError} />
            <Button label={commonText.save} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
