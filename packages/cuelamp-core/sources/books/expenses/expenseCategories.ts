import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../../api/endpoint';
import { createPageSchema } from '../../records/list';
import { canReadExpenses, expenseType } from './expense';

/** Offered in forms and to the receipt reader. A studio may type any other category. */
export const SUGGESTED_EXPENSE_CATEGORIES = [
    'Supplies',
    'Equipment',
    'Repairs',
    'Hospitality',
    'Contractors',
    'Rent',
    'Utilities',
    'Software',
    'Insurance',
    'Marketing',
    'Travel',
    'Fees',
    'Other',
] as const;
export type SuggestedExpenseCategory = (typeof SUGGESTED_EXPENSE_CATEGORIES)[number];

export const expenseCategoryListEndpoint = defineWorkspaceEndpoint({
    title: 'List the expense categories of the last year, most used first',
    method: 'GET',
    path: 'expense-categories',
    input: z.object({}),
    output: createPageSchema(z.string()),
    isAllowed: canReadExpenses,
    dependsOn: [expenseType],
});

/** Returns the entry of `categories` that differs from `text` only in case and spacing, or else `text`. */
export function normalizeCategory(text: string, categories: readonly string[] = SUGGESTED_EXPENSE_CATEGORIES): string {
    const category = text.trim().replace(/\s+/g, ' ');
    return categories.find((known) => known.toLowerCase() === category.toLowerCase()) ?? category;
}
