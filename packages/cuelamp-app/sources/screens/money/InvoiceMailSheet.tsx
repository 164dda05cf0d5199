import {
    clientType,
    emailSchema,
    formatAmount,
    getInvoiceBalance,
    invoiceRemindEdit,
    invoiceSendEdit,
    MISSING_EMAIL_CODE,
    Refusal,
    type Invoice,
    type InvoiceMail,
} from '@cuelamp/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmailField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { invoiceMailText as text } from '@/text/invoiceMail';
import { joinDetails } from '@/text/joinDetails';
import { moneyText } from '@/text/money';

const emailFormSchema = z.object({ email: emailSchema });
/** Without the field, the server uses the client's saved address. */
const savedEmailFormSchema = z.object({ email: z.string().transform(() => undefined) });

interface InvoiceMailSheetProps {
    kind: InvoiceMail['kind'];
    invoice: Invoice;
    onClose(): void;
}

/** A member who cannot read clients gets the address field only after the server reports that there is no address. */
export function InvoiceMailSheet({ kind, invoice, onClose }: InvoiceMailSheetProps) {
    const { id } = invoice;
    const submitEdit = useSubmitEdit();
    const client = useRecord(clientType, invoice.clientId).record;
    const savedEmail = client?.email ?? '';
    const [isEmailMissing, setIsEmailMissing] = useState(false);
    const hasEmailField = client !== undefined || isEmailMissing;

    const { control, reset, submit, isSubmitting, isDirty, formError } = useSubmitForm<
        { email: string },
        { email?: string }
    >({
        schema: hasEmailField ? emailFormSchema : savedEmailFormSchema,
        defaultValues: { email: savedEmail },
        async onSubmit(values) {
            // An unchanged address is left out, so that a stale copy cannot overwrite a newer one.
            const email = values.email === savedEmail ? undefined : values.email;
            try {
                if (kind === 'reminder') await submitEdit(invoiceRemindEdit, { id, email });
                else await submitEdit(invoiceSendEdit, { id, email, byEmail: true });
            } catch (error) {
                if (error instanceof Refusal && error.code === MISSING_EMAIL_CODE) setIsEmailMissing(true);
                throw error;
            }
            onClose();
            showToast(text.sending[kind]);
        },
    });
    // The client may load after the sheet opens.
    useEffect(() => reset({ email: savedEmail }, { keepDirtyValues: true }), [reset, savedEmail]);

    const [markSent, isMarkingSent] = useAction(async () => {
        await submitEdit(invoiceSendEdit, { id, byEmail: false });
        onClose();
        showToast(text.markedSent);
    });

    return (
        <Sheet
            title={text.send[kind]}
            subtitle={joinDetails(invoice.clientName, moneyText.invoiceTitle(invoice.number))}
            isDirty={isDirty}
            onClose={onClose}
        >
            <Section isPadded>
                <AppText>{text.explanation[kind](formatAmount(getInvoiceBalance(invoice)))}</AppText>
                {hasEmailField && (
                    <EmailField
                        control={control}
                        name="email"
                        label={text.email}
                        hint={text.emailHint}
                        onSubmitEditing={submit}
                    />
                )}
            </Section>
            <Callout message={formError} />
            <Stack gap="sm">
                <Button label={text.submit} isBusy={isSubmitting} isInert={isMarkingSent} onPress={submit} />
                {invoice.status === 'draft' && (
                    <Button
                        variant="secondary"
                        label={text.markSent}
                        isBusy={isMarkingSent}
                        isInert={isSubmitting}
                        onPress={markSent}
                    />
                )}
            </Stack>
        </Sheet>
    );
}
