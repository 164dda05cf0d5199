import { amountTextSchema, formatDecimalAmount, nameSchema, quantityTextSchema, type InvoiceLine } from '@cuelamp/core';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FieldPair } from '@/components/forms/FieldPair';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { commonText } from '@/text/common';
import { moneyText } from '@/text/money';

const text = moneyText.editor;
const formSchema = z.object({ description: nameSchema, quantity: quantityTextSchema, unitPrice: amountTextSchema });

interface InvoiceLineSheetProps {
    /** Undefined for a new line. */
    line: InvoiceLine | undefined;
    onSave(line: InvoiceLine): void;
    onRemove(): void;
    onClose(): void;
}

export function InvoiceLineSheet({ line, onSave, onRemove, onClose }: InvoiceLineSheetProps) {
    const { control, submit, isDirty } = useSubmitForm({
        schema: formSchema,
        defaultValues: {
            description: line?.description ?? '',
            quantity: String(line?.quantity ?? 1),
            unitPrice: line ? formatDecimalAmount(line.unitPrice) : '',
        },
        onSubmit: async (values) => onSave({ ...line, ...values }),
    });
    const isSessionLine = line?.sessionTime !== undefined;

    return (
        <Sheet title={line ? text.editLine : text.addLine} isDirty={isDirty} onClose={onClose}>
            <Section isPadded>
                <TextField
                    control={control}
                    name="description"
                    label={text.description}
                    placeholder={text.descriptionPlaceholder}
                />
                <FieldPair>
                    <TextField
                        control={control}
                        name="quantity"
                        label={isSessionLine ? text.hours : text.quantity}
                        inputMode="decimal"
                        selectTextOnFocus
                    />
                    <AmountField
                        control={control}
                        name="unitPrice"
                        label={isSessionLine ? text.hourlyRate : text.unitPrice}
                        onSubmitEditing={submit}
                    />
                </FieldPair>
            </Section>
            {line && (
                <Section>
                    <Row icon="trash-outline" title={text.removeLine} titleColor="red" onPress={onRemove} />
                </Section>
            )}
            <Button label={commonText.done} onPress={submit} />
        </Sheet>
    );
}
