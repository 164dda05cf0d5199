import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../../api/endpoint';
import { dateSchema, flagSchema, idSchema, nameSchema, searchSchema } from '../../fields';
import { formatAmount } from '../../money/amounts';
import { defineList } from '../../records/list';
import { baseRecordSchema, defineRecordType } from '../../records/recordType';
import { hasPermission, requireAnyPermission } from '../../team/permissions';

const AMOUNT_FILTERS = { debit: { lt: 0 }, deposit: { gt: 0 } };

export const canReadBankTransactions = requireAnyPermission('expenses.edit', 'reports.view');

const bankTransactionSchema = baseRecordSchema.extend({
    accountId: idSchema,
    /** Copied from the account, which only members who may see balances can read. */
    accountLabel: z.string(),
    date: dateSchema,
    /** Negative for a debit. */
    amount: z.int(),
    description: nameSchema,
    /** True exactly when `resolution` is set. */
    reconciled: z.boolean(),
    resolution: z.enum(['expense', 'transfer', 'ignored']).nullable(),
    /** Set exactly when `resolution` is "expense". The expense's `bankTxnId` points back. */
    expenseId: idSchema.nullable(),
});
export type BankTransaction = z.infer<typeof bankTransactionSchema>;

export const UNRECONCILED_FIELDS = { reconciled: false, resolution: null, expenseId: null };

export const bankTransactionType = defineRecordType({
    collection: 'bank-transactions',
    label: 'bank transaction',
    schema: bankTransactionSchema,
    getReadFilter({ actor }) {
        if (!canReadBankTransactions(actor)) return null;
        return hasPermission(actor, 'reports.view') ? {} : { amount: AMOUNT_FILTERS.debit };
    },
});

export const bankTransactionList = defineList({
    recordType: bankTransactionType,
    params: z
        .object({
            accountId: idSchema,
            direction: z.enum(['debit', 'deposit']),
            reconciled: flagSchema,
            search: searchSchema,
        })
        .partial(),
    buildQuery: ({ accountId, direction, reconciled, search }) => ({
        where: {
            accountId,
            reconciled,
            amount: direction && AMOUNT_FILTERS[direction],
            description: { contains: search },
        },
        orderBy: { field: 'date', direction: 'desc' },
    }),
});

export const unreconciledCountEndpoint = defineWorkspaceEndpoint({
    title: 'Count the bank debits left to reconcile',
    method: 'GET',
    path: 'bank/unreconciled-count',
    input: z.object({}),
    output: z.object({ count: z.int() }),
    isAllowed: canReadBankTransactions,
    dependsOn: [bankTransactionType],
});

/** "CABLE BARN 0231, $42.10". */
export function describeBankTransaction({ description, amount }: BankTransaction): string {
    return `${description}, ${formatAmount(Math.abs(amount))}`;
}
