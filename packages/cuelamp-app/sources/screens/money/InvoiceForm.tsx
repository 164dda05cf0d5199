import { dateSchema, getInvoiceTotals, invoiceLinesSchema, noteSchema, taxPercentTextSchema } from '@cuelamp/core';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldPair } from '@/components/forms/FieldPair';
import { TextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Section } from '@/components/Section';
import { moneyText } from '@/text/money';
import { InvoiceTotalRows } from './InvoiceLineRows';
import { InvoiceLinesEditor } from './InvoiceLinesEditor';

const text = moneyText.editor;
const formSchema = z.object({
    lines: invoiceLinesSchema,
    dueDate: dateSchema,
    taxPercent: taxPercentTextSchema,
    note: noteSchema,
});
type InvoiceValues = z.output<typeof formSchema>;

interface InvoiceFormProps {
    initialValues: InvoiceValues;
    onSubmit(values: InvoiceValues): Promise<void>;
}

export function InvoiceForm({ initialValues, onSubmit }: InvoiceFormProps) {
    const { lines, dueDate, note } = initialValues;
    const form = useSubmitForm({
        schema: formSchema,
        defaultValues: { lines, dueDate, note, taxPercent: String(initialValues.taxPercent || '') },
        onSubmit,
    });
    const { control } = form;
    useDiscardGuard(form);
    const { field: linesField, fieldState: linesState } = useController({ control, name: 'lines' });
    const taxPercent = taxPercentTextSchema.safeParse(useWatch({ control, name: 'taxPercent' })).data ?? 0;

    return (
        <>
            <InvoiceLinesEditor
                lines={linesField.value}
                error={linesState.error?.message}
                onChange={linesField.onChange}
            />
            <Section isPadded title={text.terms}>
                <FieldPair>
                    <DateTimeField control={control} name="dueDate" label={text.dueDate} mode="date" />
                    <TextField
                        control={control}
                        name="taxPercent"
                        label={text.taxPercent}
                        placeholder={text.noTax}
                        inputMode="decimal"
                        selectTextOnFocus
                    />
                </FieldPair>
                <TextField
                    control={control}
                    name="note"
                    label={text.note}
                    placeholder={text.notePlaceholder}
                    multiline
                />
            </Section>
            <Section>
                <InvoiceTotalRows totals={getInvoiceTotals(linesField.value, taxPercent)} taxPercent={taxPercent} />
            </Section>
            <Callout message={form.formError} />
            <Button label={text.save} isBusy={form.isSubmitting} onPress={form.submit} />
        </>
    );
}
