import { invitationCreateEdit } from '@cuelamp/core';
import { Controller } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmailField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { teamText } from '@/text/team';
import { RoleChoices } from './RoleChoices';

export function InviteSheet({ onClose }: { onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: invitationCreateEdit.input,
        defaultValues: { email: '', role: 'engineer' },
        async onSubmit(invitation) {
            await submitEdit(invitationCreateEdit, invitation);
            onClose();
            showToast(teamText.invite.sent(invitation.email));
        },
    });
    return (
        <Sheet title={teamText.invite.title} isDirty={isDirty} onClose={onClose}>
            <Section isPadded>
                <EmailField
                    control={control}
                    name="email"
                    label={teamText.invite.email}
                    placeholder={teamText.invite.emailPlaceholder}
                    autoComplete="off"
                />
            </Section>
            <Section title={teamText.role} footer={teamText.invite.footer}>
                <Controller
                    control={control}
                    name="role"
                    render={({ field }) => <RoleChoices value={field.value} onChange={field.onChange} />}
                />
            </Section>
            <Callout message={formError} />
            <Button label={teamText.invite.submit} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
