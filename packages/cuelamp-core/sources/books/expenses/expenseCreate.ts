import type { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { createDuplicateIdRefusal, createRecord, type Change } from '../../records/changes';
import { findRecord, type Reading } from '../../records/reads';
import {
    assertTaxWithinAmount,
    canEditExpenses,
    describeExpense,
    expenseSchema,
    expenseType,
    type Expense,
} from './expense';

/** What a person enters for a new expense. */
export const expenseDetailsSchema = expenseSchema
    .pick({ vendor: true, date: true, amount: true, category: true })
    .extend({ tax: expenseSchema.shape.tax.default(null), note: expenseSchema.shape.note.default('') });

type NewExpense = z.input<typeof expenseDetailsSchema> &
    Pick<Expense, 'id'> &
    Partial<Pick<Expense, 'receiptId' | 'bankTxnId'>>;

/** Returns the change that inserts an expense. Use it in every rule that adds one. */
export function createExpenseRecord(fields: NewExpense): Change {
    const { id, vendor, date, amount, category, tax = null, note = '', receiptId = null, bankTxnId = null } = fields;
    assertTaxWithinAmount({ tax, amount });
    return createRecord(expenseType, { id, vendor, date, amount, category, tax, note, receiptId, bankTxnId });
}

/** A rule that also links the new expense needs this, because the link's unique index can fail before the primary key. */
export function* assertExpenseIdUnused(id: string): Reading<void> {
    if (yield* findRecord(expenseType, id)) throw createDuplicateIdRefusal();
}

export const expenseCreateEdit = defineEdit({
    name: 'expense.create',
    title: 'Add an expense',
    method: 'POST',
    path: 'expenses',
    input: expenseDetailsSchema.extend({ id: idSchema }),
    isAllowed: canEditExpenses,
    decide: (expense) => ({
        changes: [createExpenseRecord(expense)],
        summary: `Add the expense of ${describeExpense(expense)}`,
    }),
});
