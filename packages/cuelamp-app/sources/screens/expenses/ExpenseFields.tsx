import {
    amountTextSchema,
    dateSchema,
    formatDecimalAmount,
    nameSchema,
    normalizeCategory,
    noteSchema,
    positiveCentsSchema,
    type Expense,
} from '@cuelamp/core';
import { useController, type Control } from 'react-hook-form';
import { z } from 'zod';
import { ChipGroup } from '@/components/ChipGroup';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldPair } from '@/components/forms/FieldPair';
import { AmountField, TextField } from '@/components/forms/TextField';
import { Stack } from '@/components/Stack';
import { expensesText } from '@/text/expenses';
import { CategoryField } from './CategoryField';
import { useVendorHistory } from './useVendorHistory';

export const expenseFormSchema = z.object({
    vendor: nameSchema,
    date: dateSchema,
    amount: amountTextSchema.pipe(positiveCentsSchema),
    category: nameSchema.transform((category) => normalizeCategory(category)),
    tax: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(amountTextSchema.nullable()),
    note: noteSchema,
});
export type ExpenseFormValues = z.input<typeof expenseFormSchema>;
export type ExpenseFormOutput = z.output<typeof expenseFormSchema>;
export type ExpenseFormControl = Control<ExpenseFormValues, unknown, ExpenseFormOutput>;

type KnownValues = { [Field in keyof ExpenseFormOutput]?: Expense[Field] | null } & Pick<Expense, 'date'>;

export function buildExpenseFormValues({ vendor, date, amount, category, tax, note }: KnownValues): ExpenseFormValues {
    return {
        vendor: vendor ?? '',
        date,
        amount: typeof amount === 'number' ? formatDecimalAmount(amount) : '',
        category: category ?? '',
        tax: typeof tax === 'number' ? formatDecimalAmount(tax) : '',
        note: note ?? '',
    };
}

interface ExpenseFieldsProps {
    control: ExpenseFormControl;
    amountLabel?: string;
    /** Fills the category for a vendor without earlier expenses. */
    fallbackCategory?: string | null;
    hasTax?: boolean;
    hasNote?: boolean;
}

/** The fields of `expenseFormSchema`. Render them in a padded `Section`. */
export function ExpenseFields({ control, amountLabel, fallbackCategory, hasTax, hasNote }: ExpenseFieldsProps) {
    const labels = expensesText.fields;
    const { field: vendor } = useController({ control, name: 'vendor' });
    const { completions, latestExpense } = useVendorHistory(vendor.value);
    const dateField = <DateTimeField control={control} name="date" mode="date" label={labels.date} />;
    const taxField = <AmountField control={control} name="tax" label={labels.tax} placeholder={labels.optional} />;

    return (
        <>
            <Stack gap="xs">
                <TextField
                    control={control}
                    name="vendor"
                    label={labels.vendor}
                    autoCapitalize="words"
                    autoCorrect={false}
                />
                {completions.length > 0 && (
                    <ChipGroup
                        isScrollable
                        label={labels.recentVendors}
                        options={completions.map((name) => ({ value: name, label: name }))}
                        value={undefined}
                        onChange={vendor.onChange}
                    />
                )}
            </Stack>
            {hasTax && dateField}
            <FieldPair>
                <AmountField control={control} name="amount" label={amountLabel ?? labels.amount} />
                {hasTax ? taxField : dateField}
            </FieldPair>
            <CategoryField control={control} latestExpense={latestExpense} fallbackCategory={fallbackCategory} />
            {hasNote && <TextField control={control} name="note" label={labels.note} placeholder={labels.optional} />}
        </>
    );
}
