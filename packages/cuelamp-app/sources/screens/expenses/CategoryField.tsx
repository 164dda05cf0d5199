import { normalizeCategory, type Expense } from '@cuelamp/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup } from '@/components/ChipGroup';
import { TextField } from '@/components/forms/TextField';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Stack';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { expensesText } from '@/text/expenses';
import type { ExpenseFormControl } from './ExpenseFields';
import { useExpenseCategories } from './useExpenseCategories';

/** A mouse cannot scroll sideways, so a wide layout wraps the chips. Typing reveals the others. */
const MAX_WRAPPED_CHIP_COUNT = 7;

interface CategoryFieldProps {
    control: ExpenseFormControl;
    /** The vendor's latest expense. Its category fills the field unless the user has chosen one. */
    latestExpense: Expense | undefined;
    fallbackCategory?: string | null;
}

export function CategoryField({ control, latestExpense, fallbackCategory }: CategoryFieldProps) {
    const labels = expensesText.fields;
    const {
        field: { value, onChange },
    } = useController({ control, name: 'category' });
    const categories = useExpenseCategories();
    const isWide = useIsWideLayout();

    const defaultCategory = latestExpense?.category ?? fallbackCategory ?? '';
    const autofilledCategory = useRef('');
    const autofillCategory = useEffectEvent((category: string) => {
        const isChosenByUser = value !== '' && value !== autofilledCategory.current;
        if (isChosenByUser || value === category) return;
        autofilledCategory.current = category;
        onChange(category);
    });
    useEffect(() => autofillCategory(defaultCategory), [defaultCategory]);

    /** Adopts the spelling of a known category, so that "rent" and "Rent" stay one row in reports. */
    function handleTextChange(text: string): void {
        const category = normalizeCategory(text, categories);
        onChange(category.length === text.length ? category : text);
    }

    const matchingCategories = categories.includes(value)
        ? []
        : categories.filter((category) => category.toLowerCase().includes(value.trim().toLowerCase()));
    const visibleCategories = isWide ? matchingCategories.slice(0, MAX_WRAPPED_CHIP_COUNT) : matchingCategories;
    const clearButton = (
        <IconButton
            icon="close-circle"
            size={18}
            color="secondary"
            label={labels.clearCategory}
            onPress={() => onChange('')}
        />
    );

    return (
        <Stack gap="xs">
            <TextField
                control={control}
                name="category"
                label={labels.category}
                placeholder={labels.categoryPlaceholder}
                hint={latestExpense?.category === value ? labels.lastCategory(latestExpense.vendor) : undefined}
                trailing={value !== '' && clearButton}
                onChangeText={handleTextChange}
            />
            {visibleCategories.length > 0 && (
                <ChipGroup
                    isScrollable={!isWide}
                    label={labels.categories}
                    options={visibleCategories.map((category) => ({ value: category, label: category }))}
                    value={undefined}
                    onChange={onChange}
                />
            )}
        </Stack>
    );
}
