import { z } from 'zod';
import { dateSchema, flagSchema, idSchema, nameSchema, noteSchema, searchSchema } from '../../fields';
import { centsSchema, formatAmount, parseAmount, positiveCentsSchema } from '../../money/amounts';
import { defineList } from '../../records/list';
import { buildIsSetCondition, type Filter } from '../../records/query';
import { baseRecordSchema, defineRecordType } from '../../records/recordType';
import { Refusal } from '../../refusal';
import { allowEveryMember, requireAnyPermission, requirePermissions } from '../../team/permissions';

export const canReadExpenses = requireAnyPermission('expenses.edit', 'reports.view');
export const canEditExpenses = requirePermissions('expenses.edit');

export const expenseSchema = baseRecordSchema.extend({
    vendor: nameSchema,
    date: dateSchema,
    amount: positiveCentsSchema,
    category: nameSchema,
    /** The part of `amount` that is tax, or null when it was not recorded. */
    tax: centsSchema.nullable(),
    note: noteSchema,
    receiptId: idSchema.nullable(),
    bankTxnId: idSchema.nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const expenseType = defineRecordType({
    collection: 'expenses',
    label: 'expense',
    schema: expenseSchema,
    getReadFilter: ({ actor }) => (canReadExpenses(actor) ? {} : null),
    canReadHistory: allowEveryMember,
});

/** `from` and `to` are both included. */
export const expenseListParamsSchema = z
    .object({
        from: dateSchema,
        to: dateSchema,
        category: nameSchema,
        search: searchSchema,
        hasReceipt: flagSchema,
        reconciled: flagSchema,
    })
    .partial();
export type ExpenseListParams = z.output<typeof expenseListParamsSchema>;

function buildSearchFilter(search: string): Filter<Expense> {
    const amount = parseAmount(search);
    return {
        or: [
            { vendor: { contains: search } },
            { category: { contains: search } },
            { note: { contains: search } },
            ...('cents' in amount ? [{ amount: amount.cents }] : []),
        ],
    };
}

export function buildExpenseFilter(params: ExpenseListParams): Filter<Expense> {
    const { from, to, category, search, hasReceipt, reconciled } = params;
    return {
        date: { gte: from, lte: to },
        category,
        ...(search && buildSearchFilter(search)),
        receiptId: buildIsSetCondition(hasReceipt),
        bankTxnId: buildIsSetCondition(reconciled),
    };
}

export const expenseList = defineList({
    recordType: expenseType,
    params: expenseListParamsSchema,
    buildQuery: (params) => ({ where: buildExpenseFilter(params), orderBy: { field: 'date', direction: 'desc' } }),
});

/** "$42.10 at Cable Barn". */
export function describeExpense({ amount, vendor }: Pick<Expense, 'amount' | 'vendor'>): string {
    return `${formatAmount(amount)} at ${vendor}`;
}

export function assertTaxWithinAmount({ tax, amount }: Pick<Expense, 'tax' | 'amount'>): void {
    if (tax !== null && tax > amount) {
        throw new Refusal('tax_exceeds_total', 'The tax can’t be more than the total.', { field: 'tax' });
    }
}
