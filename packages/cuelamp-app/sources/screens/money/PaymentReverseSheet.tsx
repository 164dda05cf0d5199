import { formatAmount, formatDate, paymentReverseEdit, type Payment } from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { joinDetails } from '@/text/joinDetails';
import { paymentsText } from '@/text/payments';

const text = paymentsText.reverse;
const formSchema = paymentReverseEdit.input.pick({ reason: true });

export function PaymentReverseSheet({ payment, onClose }: { payment: Payment; onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: formSchema,
        defaultValues: { reason: '' },
        async onSubmit({ reason }) {
            await submitEdit(paymentReverseEdit, { id: payment.id, reason });
            onClose();
            showToast(text.done);
        },
    });
    const subtitle = joinDetails(
        formatAmount(payment.amount),
        paymentsText.methods[payment.method],
        formatDate(payment.date, 'withYear'),
    );

    return (
        <Sheet title={text.title} subtitle={subtitle} isDirty={isDirty} onClose={onClose}>
            <Section isPadded footer={text.hint}>
                <TextField control={control} name="reason" label={text.reason} placeholder={text.reasonPlaceholder} />
            </Section>
            <Callout message={formError} />
            <Button variant="destructive" label={text.title} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
