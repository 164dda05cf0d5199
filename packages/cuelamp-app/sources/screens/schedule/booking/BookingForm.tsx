import { bookingCreateEdit, getEarlier, Refusal, type Client } from '@cuelamp/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { createId } from '@/device/ids';
import { goBack, navigationRef, setScreenParams } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { bookingText } from '@/text/booking';
import { sessionText } from '@/text/session';
import type { ClientSummary } from '../../clients/ClientRow';
import { EngineerRow } from '../slots/EngineerRow';
import { EngineerSheet } from '../slots/EngineerSheet';
import { BookingClientSection } from './BookingClientSection';
import { bookingFormSchema } from './bookingFormSchema';
import { BookingSessionsSection } from './BookingSessionsSection';
import { useCheckedDrafts } from './useCheckedDrafts';
import { useClientMatches } from './useClientMatches';
import { useDefaultDraft } from './useDefaultDraft';

const MARK_DIRTY = { shouldDirty: true };

/** Leaves the form. When that returns to the schedule, it shows `date`. */
function closeForm(date: string): void {
    goBack();
    if (navigationRef.getCurrentRoute()?.name === 'Schedule') setScreenParams<'Schedule'>({ date });
}

export function BookingForm({ date, roomId, client }: { date: string; roomId: string; client: Client | undefined }) {
    const submitEdit = useSubmitEdit();
    const [expandedIndex, setExpandedIndex] = useState(0);
    const [isChoosingEngineer, setIsChoosingEngineer] = useState(false);
    const form = useSubmitForm({
        schema: bookingFormSchema,
        defaultValues: {
            clientId: client?.id ?? null,
            name: client?.name ?? '',
            email: '',
            phone: '',
            drafts: [useDefaultDraft(date, roomId)],
            engineerId: null,
            isConfirmed: false,
            notes: '',
        },
        onSubmit: submitBooking,
    });
    useDiscardGuard(form);
    const { control, setValue } = form;
    const [name, drafts, engineerId, isConfirmed] = useWatch({
        control,
        name: ['name', 'drafts', 'engineerId', 'isConfirmed'],
    });
    const { exactMatch } = useClientMatches(name);
    const checkedDrafts = useCheckedDrafts(drafts);
    const slots = checkedDrafts.flatMap(({ slot }) => slot ?? []);

    async function submitBooking(values: z.output<typeof bookingFormSchema>): Promise<void> {
        const invalidIndex = checkedDrafts.findIndex(({ error }) => error);
        if (invalidIndex !== -1) {
            setExpandedIndex(invalidIndex);
            throw new Refusal('invalid_session', bookingText.invalidSession);
        }
        const clientId = values.clientId ?? exactMatch?.id ?? createId();
        await submitEdit(bookingCreateEdit, {
            id: createId(),
            client: { id: clientId, name: values.name, email: values.email, phone: values.phone },
            sessions: slots.map((slot) => ({ id: createId(), ...slot })),
            engineerId,
            status: isConfirmed ? 'confirmed' : 'tentative',
            notes: values.notes,
        });
        showToast(bookingText.booked(values.name, slots.length));
        closeForm(drafts.map(({ start }) => start.date).reduce(getEarlier));
    }

    function selectClient(selectedClient: ClientSummary): void {
        setValue('clientId', selectedClient.id, MARK_DIRTY);
        setValue('name', selectedClient.name);
        setValue('email', '');
        setValue('phone', '');
    }

    function changeDrafts(changedDrafts: typeof drafts): void {
        setValue('drafts', changedDrafts, MARK_DIRTY);
        form.clearErrors('root');
    }

    function selectEngineer(selectedId: string | null): void {
        setValue('engineerId', selectedId, MARK_DIRTY);
        setIsChoosingEngineer(false);
    }

    return (
        <>
            <BookingClientSection control={control} onSelect={selectClient} />
            <BookingSessionsSection
                checkedDrafts={checkedDrafts}
                expandedIndex={expandedIndex}
                onExpand={setExpandedIndex}
                onChange={changeDrafts}
            />
            <Section>
                <EngineerRow engineerId={engineerId} onPress={() => setIsChoosingEngineer(true)} />
                <SwitchRow
                    icon="checkmark-circle-outline"
                    iconColor="green"
                    title={bookingText.confirmed}
                    subtitle={bookingText.confirmedHint}
                    isOn={isConfirmed}
                    onChange={(isOn) => setValue('isConfirmed', isOn, MARK_DIRTY)}
                />
            </Section>
            <Section isPadded>
                <TextField
                    control={control}
                    name="notes"
                    label={sessionText.notes.label}
                    placeholder={sessionText.notes.placeholder}
                    multiline
                />
            </Section>
            <Callout message={form.formError} />
            <Button label={bookingText.submit(drafts.length)} isBusy={form.isSubmitting} onPress={form.submit} />
            {isChoosingEngineer && (
                <EngineerSheet
                    intervals={slots}
                    engineerId={engineerId}
                    onSelect={selectEngineer}
                    onClose={() => setIsChoosingEngineer(false)}
                />
            )}
        </>
    );
}
