import {
    workspaceDetailsSchema,
    workspaceProfileType,
    workspaceUpdateEdit,
    type WorkspaceProfile,
} from '@cuelamp/core';
import { useEffect } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmailField, TextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { showToast } from '@/components/overlays/toast';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useRecord } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { teamText } from '@/text/team';
import { OwnershipSection } from './OwnershipSection';
import { TimezoneRow } from './TimezoneRow';
import { WeekStartRow } from './WeekStartRow';

const text = teamText.studio;

const formSchema = workspaceDetailsSchema.extend({
    email: z
        .string()
        .transform((email) => email.trim() || null)
        .pipe(workspaceDetailsSchema.shape.email),
});

function toFormValues({ name, timezone, weekStart, email, phone, address }: z.output<typeof formSchema>) {
    return { name, timezone, weekStart, email: email ?? '', phone, address };
}

function StudioDetailsForm({ profile }: { profile: WorkspaceProfile }) {
    const submitEdit = useSubmitEdit();
    const form = useSubmitForm({
        schema: formSchema,
        defaultValues: toFormValues(profile),
        async onSubmit(details) {
            await submitEdit(workspaceUpdateEdit, { id: profile.id, ...details });
            form.reset(toFormValues(details));
            showToast(text.saved);
        },
    });
    const { control, reset } = form;
    useDiscardGuard(form);
    // The first profile may come from the cache. Untouched fields follow newer versions, so that saving does not revert them.
    useEffect(() => reset(toFormValues(profile), { keepDirtyValues: true }), [profile, reset]);

    return (
        <>
            <Section isPadded>
                <TextField control={control} name="name" label={text.name} autoCapitalize="words" />
            </Section>
            <Section title={text.calendar} footer={text.calendarFooter}>
                <Controller
                    control={control}
                    name="timezone"
                    render={({ field }) => <TimezoneRow value={field.value} onChange={field.onChange} />}
                />
                <Controller
                    control={control}
                    name="weekStart"
                    render={({ field }) => <WeekStartRow value={field.value} onChange={field.onChange} />}
                />
            </Section>
            <Section title={text.contact} footer={text.contactFooter} isPadded>
                <EmailField control={control} name="email" label={text.email} />
                <TextField control={control} name="phone" label={text.phone} inputMode="tel" />
                <TextField control={control} name="address" label={text.address} multiline />
            </Section>
            <Callout message={form.formError} />
            <Button label={commonText.save} isBusy={form.isSubmitting} onPress={form.submit} />
        </>
    );
}

export function StudioDetailsScreen() {
    const profile = useRecord(workspaceProfileType, useMembership().id);
    return (
        <Screen title={text.title}>
            <ReadState reads={[profile]}>
                {profile.record && <StudioDetailsForm profile={profile.record} />}
                <OwnershipSection title={text.ownership} />
            </ReadState>
        </Screen>
    );
}
