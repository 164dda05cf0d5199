import { randomUUID } from 'node:crypto';
import {
    addMinutes,
    bankTransactionCreateExpenseEdit,
    bankTransactionExcludeEdit,
    bankTransactionList,
    bankTransactionMatchEdit,
    bankTransactionType,
    bankTransactionUnreconcileEdit,
    expenseDeleteEdit,
    expenseList,
    expenseType,
    unreconciledCountEndpoint,
} from '@cuelamp/core';
import { expect } from 'vitest';
import { countRaceStatuses, test } from '../support/apiTest';
import { waitUntil } from '../support/polling';
import { addExpense, importTransactions } from '../support/testBank';

async function createMatchedPair(server, studio) {
    const [{ id }] = await importTransactions(server, studio, { 'CABLE BARN 0231': -4210 });
    const pair = { id, expenseId: await addExpense(studio) };
    await studio.frontdesk.sendEdit(bankTransactionMatchEdit, pair);
    return pair;
}

test('a match links both sides', async ({ server, studio }) => {
    const { id, expenseId } = await createMatchedPair(server, studio);

    expect(await studio.owner.getRecord(bankTransactionType, id)).toMatchObject({ reconciled: true, expenseId });
    expect(await studio.owner.getRecord(expenseType, expenseId)).toMatchObject({ bankTxnId: id });
});

test('undoing a match frees both sides', async ({ server, studio }) => {
    const { id, expenseId } = await createMatchedPair(server, studio);

    await studio.frontdesk.sendEdit(bankTransactionUnreconcileEdit, { id });

    expect(await studio.owner.getRecord(bankTransactionType, id)).toMatchObject({ reconciled: false, expenseId: null });
    expect(await studio.owner.getRecord(expenseType, expenseId)).toMatchObject({ bankTxnId: null });
});

test('an undo made offline does not undo a later match', async ({ server, studio }) => {
    const { id } = await createMatchedPair(server, studio);
    const editedAt = addMinutes(server.clock.getNow(), -10);

    const undo = studio.manager.sendEdit(bankTransactionUnreconcileEdit, { id }, { editedAt });

    await expect(undo).rejects.toMatchObject({ code: 'superseded' });
});

test('deleting a matched expense frees its transaction', async ({ server, studio }) => {
    const { id, expenseId } = await createMatchedPair(server, studio);

    await studio.frontdesk.sendEdit(expenseDeleteEdit, { id: expenseId });

    expect(await studio.owner.getRecord(bankTransactionType, id)).toMatchObject({ reconciled: false });
});

test('of three transactions racing for one expense, one is matched', async ({ server, studio }) => {
    const debits = await importTransactions(server, studio, { FIRST: -4210, SECOND: -4210, THIRD: -4210 });
    const expenseId = await addExpense(studio);

    const statuses = await countRaceStatuses(3, (index) =>
        studio.frontdesk.sendEdit(bankTransactionMatchEdit, { id: debits[index].id, expenseId }),
    );

    expect(statuses).toEqual({ 200: 1, 409: 2 });
});

test('ten racing attempts to turn one debit into an expense add one expense', async ({ server, studio }) => {
    const [{ id, date }] = await importTransactions(server, studio, { 'CITY PARKING': -1200 });
    const details = { vendor: 'City Parking', date, amount: 1200, category: 'Travel' };

    const statuses = await countRaceStatuses(10, () =>
        studio.frontdesk.sendEdit(bankTransactionCreateExpenseEdit, { ...details, id, expenseId: randomUUID() }),
    );

    expect(statuses).toEqual({ 200: 1, 409: 9 });
    expect(await studio.owner.listRecords(expenseList)).toMatchObject([{ ...details, bankTxnId: id }]);
});

test('a deposit cannot be matched to an expense', async ({ server, studio }) => {
    const [{ id }] = await importTransactions(server, studio, { DEPOSIT: 4210 });

    const match = studio.owner.sendEdit(bankTransactionMatchEdit, { id, expenseId: await addExpense(studio) });

    await expect(match).rejects.toMatchObject({ code: 'not_a_debit' });
});

test('the count leaves out deposits and excluded debits', async ({ server, studio }) => {
    const [{ id }] = await importTransactions(server, studio, { SAVINGS: -200_000, PARKING: -1200, DEPOSIT: 50_000 });

    await studio.frontdesk.sendEdit(bankTransactionExcludeEdit, { id, resolution: 'transfer' });

    expect(await studio.owner.callEndpoint(unreconciledCountEndpoint, {})).toEqual({ count: 1 });
});

test('front desk lists debits only, and a manager lists deposits too', async ({ server, studio }) => {
    await importTransactions(server, studio, { PARKING: -1200, DEPOSIT: 50_000 });

    expect(await studio.frontdesk.listRecords(bankTransactionList)).toMatchObject([{ description: 'PARKING' }]);
    expect(await studio.manager.listRecords(bankTransactionList)).toHaveLength(2);
});

test('an import reaches the front desk socket without balances or deposits', async ({ server, studio }) => {
    const { commits } = await studio.frontdesk.openSocket();

    await importTransactions(server, studio, { PARKING: -1200, DEPOSIT: 50_000 });

    const { changes } = await waitUntil(() => commits.find((commit) => commit.changes.length > 0));
    expect(changes).toMatchObject([{ collection: 'bank-transactions', record: { description: 'PARKING' } }]);
});

test('deleting the workspace removes every bank row', async ({ server, studio }) => {
    const { database } = server.context;
    await createMatchedPair(server, studio);

    await database.deleteFrom('workspaces').where('id', '=', studio.workspaceId).execute();

    for (const table of ['bankConnections', 'bankAccounts', 'bankTransactions']) {
        const rows = await database
            .selectFrom(table)
            .select('id')
            .where('workspaceId', '=', studio.workspaceId)
            .execute();
        expect(rows, table).toEqual([]);
    }
});

test('a debit cannot create an expense with the id of a matched one', async ({ server, studio }) => {
    const [firstDebit, secondDebit] = await importTransactions(server, studio, { 'CABLE BARN': -4210, DELI: -900 });
    const expense = {
        expenseId: randomUUID(),
        vendor: 'Cable Barn',
        date: firstDebit.date,
        amount: 4210,
        category: 'Supplies',
    };
    await studio.owner.sendEdit(bankTransactionCreateExpenseEdit, { ...expense, id: firstDebit.id });

    await expect(
        studio.owner.sendEdit(bankTransactionCreateExpenseEdit, { ...expense, id: secondDebit.id }),
    ).rejects.toMatchObject({ code: 'duplicate_id' });
});
