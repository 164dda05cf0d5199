import {
    amountTextSchema,
    formatAmount,
    formatDate,
    formatDecimalAmount,
    getInvoiceBalance,
    PAYMENT_METHODS,
    paymentRecordEdit,
    positiveCentsSchema,
    type Invoice,
} from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { createId } from '@/device/ids';
import { useToday } from '@/hooks/useNow';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { joinDetails } from '@/text/joinDetails';
import { moneyText } from '@/text/money';
import { paymentsText } from '@/text/payments';

const text = paymentsText.record;
const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({ value, label: paymentsText.methods[value] }));
const formSchema = paymentRecordEdit.input
    .pick({ method: true, date: true, note: true })
    .extend({ amount: amountTextSchema.pipe(positiveCentsSchema) });

function confirmFutureDate(date: string): Promise<boolean> {
    return requestConfirmation({
        title: text.futureTitle,
        message: text.futureMessage(formatDate(date, 'withYear')),
        confirmLabel: text.futureConfirm,
    });
}

export function PaymentRecordSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const today = useToday();
    const balance = getInvoiceBalance(invoice);
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: formSchema,
        defaultValues: { amount: formatDecimalAmount(balance), method: 'card', date: today, note: '' },
        async onSubmit(values) {
            if (values.date > today && !(await confirmFutureDate(values.date))) return;
            await submitEdit(paymentRecordEdit, { ...values, id: createId(), invoiceId: invoice.id });
            onClose();
            showToast(text.done(formatAmount(values.amount)));
        },
    });

    return (
        <Sheet
            title={text.title}
            subtitle={joinDetails(invoice.clientName, moneyText.invoiceTitle(invoice.number))}
            isDirty={isDirty}
            onClose={onClose}
        >
            <Section isPadded>
                <AmountField
                    control={control}
                    name="amount"
                    label={text.amount}
                    hint={text.balance(formatAmount(balance))}
                />
                <ChoiceField control={control} name="method" label={text.method} options={METHOD_OPTIONS} />
                <DateTimeField control={control} name="date" label={text.date} mode="date" />
                <TextField
                    control={control}
                    name="note"
                    label={text.note}
                    placeholder={text.notePlaceholder}
                    onSubmitEditing={submit}
                />
            </Section>
            <Callout message={formError} />
            <Button label={text.submit} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
