import {
    expenseType,
    findRecords,
    hasPermission,
    paymentType,
    type Actor,
    type Expense,
    type Payment,
    type Reading,
    type ReportPeriod,
} from '@cuelamp/core';
import type { CsvRow } from '../../../documents/csv';

const COLUMNS = [
    'Date',
    'Type',
    'Category',
    'Name',
    'Amount',
    'Sales tax collected',
    'Invoice',
    'Receipt',
    'Reconciled',
    'Note',
] as const;

type LedgerEntry = Partial<Record<(typeof COLUMNS)[number], string | number>> & { Date: string };

function toIncomeEntry(payment: Payment, canViewInvoices: boolean): LedgerEntry {
    return {
        Date: payment.date,
        Type: 'Income',
        Category: 'Payments received',
        Amount: (payment.amount - payment.taxAmount) / 100,
        'Sales tax collected': payment.taxAmount / 100,
        ...(canViewInvoices && { Name: payment.clientName, Invoice: payment.invoiceNumber, Note: payment.note }),
    };
}

function toExpenseEntry(expense: Expense): LedgerEntry {
    return {
        Date: expense.date,
        Type: 'Expense',
        Category: expense.category,
        Name: expense.vendor,
        Amount: -expense.amount / 100,
        Receipt: expense.receiptId ? 'Yes' : 'No',
        Reconciled: expense.bankTxnId ? 'Yes' : 'No',
        Note: expense.note,
    };
}

/** Returns a header and one row per payment and expense, in date order. The Amount column sums to the profit. */
export function* readLedgerRows({ from, to }: ReportPeriod, actor: Actor): Reading<CsvRow[]> {
    const date = { gte: from, lte: to };
    const payments = yield* findRecords(paymentType, { date, reversedAt: null });
    const expenses = yield* findRecords(expenseType, { date });
    const canViewInvoices = hasPermission(actor, 'money.view');
    const entries = [
        ...payments.map((payment) => toIncomeEntry(payment, canViewInvoices)),
        ...expenses.map(toExpenseEntry),
    ].sort((left, right) => left.Date.localeCompare(right.Date));
    return [[...COLUMNS], ...entries.map((entry) => COLUMNS.map((column) => entry[column] ?? null))];
}
