import type { Area } from '../../area';
import { expenseList, expenseType } from './expense';
import { expenseCreateEdit } from './expenseCreate';
import { expenseDeleteEdit } from './expenseDelete';
import { expenseUpdateEdit } from './expenseUpdate';
import { receiptList, receiptType } from './receipt';
import { receiptCreateExpenseEdit } from './receiptCreateExpense';
import { receiptDeleteEdit } from './receiptDelete';
import { receiptMatchEdit } from './receiptMatch';
import { receiptReadEdit } from './receiptRead';
import { receiptUnmatchEdit } from './receiptUnmatch';

export * from './expense';
export * from './expenseCategories';
export * from './expenseCreate';
export * from './expenseDelete';
export * from './expenseMonthTotal';
export * from './expenseUpdate';
export * from './receipt';
export * from './receiptConsent';
export * from './receiptCreateExpense';
export * from './receiptDelete';
export * from './receiptDuplicates';
export * from './receiptFiles';
export * from './receiptMatch';
export * from './receiptRead';
export * from './receiptSuggestions';
export * from './receiptUnmatch';

export const expensesArea: Area = {
    recordTypes: [expenseType, receiptType],
    lists: [expenseList, receiptList],
    edits: [
        expenseCreateEdit,
        expenseUpdateEdit,
        expenseDeleteEdit,
        receiptReadEdit,
        receiptMatchEdit,
        receiptCreateExpenseEdit,
        receiptUnmatchEdit,
        receiptDeleteEdit,
    ],
};
