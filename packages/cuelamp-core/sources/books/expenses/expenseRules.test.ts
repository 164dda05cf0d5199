import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryWorkspace } from '../../../../../test/support/memoryWorkspace';
import { deriveId } from '../../ids';
import { createRecord } from '../../records/changes';
import {
    expenseCreateEdit,
    expenseDeleteEdit,
    expenseType,
    expenseUpdateEdit,
    receiptCreateExpenseEdit,
    receiptDeleteEdit,
    receiptMatchEdit,
    receiptType,
    receiptUnmatchEdit,
} from '.';

const DETAILS = { vendor: 'Cable Barn', date: '2027-01-04', amount: 4210, category: 'Supplies' };
const RECEIPT_IDS = [0, 1, 2].map((index) => deriveId('receipt', index));
const EXPENSE_IDS = [0, 1, 2].map((index) => deriveId('expense', index));
const [receiptId, otherReceiptId] = RECEIPT_IDS;
const [expenseId, otherExpenseId] = EXPENSE_IDS;

/** A workspace with three unmatched receipts and the first two expenses. */
function createBooks() {
    const workspace = createMemoryWorkspace();
    workspace.store.applyChanges(
        RECEIPT_IDS.map((id) => createRecord(receiptType, { id, status: 'review', expenseId: null })),
    );
    for (const id of [expenseId, otherExpenseId]) workspace.applyEdit(expenseCreateEdit, { id, ...DETAILS });
    const getExpense = () => workspace.listRecords(expenseType).find(({ id }) => id === expenseId);
    return { ...workspace, getExpense };
}

test('the amount cannot be lowered below the tax', () => {
    const books = createBooks();
    books.applyEdit(expenseUpdateEdit, { id: expenseId, tax: 343 });

    expect(books.tryEdit(expenseUpdateEdit, { id: expenseId, amount: 300 })).toMatchObject({ field: 'tax' });
});

test('an earlier edit of another field still applies', () => {
    const books = createBooks();
    books.applyEdit(expenseUpdateEdit, { id: expenseId, amount: 5000, note: 'Room A' });

    books.applyEdit(
        expenseUpdateEdit,
        { id: expenseId, category: 'Repairs' },
        { editedAt: '2027-06-07T12:00:00.000Z' },
    );

    expect(books.getExpense()).toMatchObject({ amount: 5000, note: 'Room A', category: 'Repairs' });
});

test('an earlier edit of the same field is superseded', () => {
    const books = createBooks();
    books.applyEdit(expenseUpdateEdit, { id: expenseId, amount: 5000 });

    const result = books.tryEdit(
        expenseUpdateEdit,
        { id: expenseId, amount: 100 },
        { editedAt: '2027-06-07T12:00:00.000Z' },
    );

    expect(result).toMatchObject({ code: 'superseded' });
});

test("a match gives the expense the receipt's tax when the totals are equal", () => {
    const books = createBooks();

    books.applyEdit(receiptMatchEdit, { id: receiptId, expenseId, reviewed: { ...DETAILS, tax: 343 } });

    expect(books.getExpense()).toMatchObject({ receiptId, tax: 343 });
});

test('a match with another total leaves the amount and tax of the expense', () => {
    const books = createBooks();

    books.applyEdit(receiptMatchEdit, { id: receiptId, expenseId, reviewed: { ...DETAILS, amount: 9000, tax: 5000 } });

    expect(books.getExpense()).toMatchObject({ receiptId, amount: 4210, tax: null });
});

test('an expense takes only one receipt', () => {
    const books = createBooks();
    books.applyEdit(receiptMatchEdit, { id: receiptId, expenseId });

    expect(books.tryEdit(receiptMatchEdit, { id: otherReceiptId, expenseId })).toMatchObject({
        code: 'expense_has_receipt',
    });
});

test('a stale unmatch leaves a match to another expense', () => {
    const books = createBooks();
    books.applyEdit(receiptMatchEdit, { id: receiptId, expenseId });

    books.applyEdit(receiptUnmatchEdit, { id: receiptId, expenseId: otherExpenseId });

    expect(books.getExpense()).toMatchObject({ receiptId });
});

test('receipts and expenses refer to each other one to one after any sequence of edits', () => {
    const step = fc.tuple(fc.constantFrom(...RECEIPT_IDS), fc.constantFrom(...EXPENSE_IDS)).chain(([id, expenseId]) =>
        fc.constantFrom(
            (books) => books.tryEdit(receiptMatchEdit, { id, expenseId }),
            (books) => books.tryEdit(receiptCreateExpenseEdit, { id, expenseId, ...DETAILS }),
            (books) => books.tryEdit(receiptUnmatchEdit, { id, expenseId }),
            (books) => books.tryEdit(receiptDeleteEdit, { id }),
            (books) => books.tryEdit(expenseDeleteEdit, { id: expenseId }),
        ),
    );
    fc.assert(
        fc.property(fc.array(step), (steps) => {
            const books = createBooks();

            for (const applyStep of steps) applyStep(books);

            const receipts = books.listRecords(receiptType).filter(({ status }) => status === 'matched');
            const expenses = books.listRecords(expenseType).filter((expense) => expense.receiptId);
            expect(receipts.map((receipt) => [receipt.id, receipt.expenseId]).sort()).toEqual(
                expenses.map((expense) => [expense.receiptId, expense.id]).sort(),
            );
        }),
    );
});
