import { shiftVoidEdit } from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { timesheetsText } from '@/text/timesheets';

const text = timesheetsText.shift;
const voidFormSchema = shiftVoidEdit.input.pick({ reason: true });

export function ShiftVoidSheet({ shiftId, onClose }: { shiftId: string; onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: voidFormSchema,
        defaultValues: { reason: '' },
        async onSubmit({ reason }) {
            await submitEdit(shiftVoidEdit, { id: shiftId, reason });
            onClose();
            showToast(text.voidedToast);
        },
    });
    return (
        <Sheet title={text.void} subtitle={text.voidMessage} isDirty={isDirty} onClose={onClose}>
            <Section isPadded>
                <TextField control={control} name="reason" label={text.reason} hint={text.reasonHint} multiline />
            </Section>
            <Callout message={formError} />
            <Button variant="destructive" label={text.void} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
