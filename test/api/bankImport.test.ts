import { bankAccountList, bankDisconnectEdit, bankTransactionList, bankTransactionMatchEdit } from '@cuelamp/core';
import { importBankData } from '@cuelamp/server/domains/books/bank/bankImport';
import { bankImportScheduleJob } from '@cuelamp/server/domains/books/bank/importJobs';
import { expect } from 'vitest';
import { buildSimpleFinTransaction, CARD_ACCOUNT, CHECKING_ACCOUNT } from '../../dev/standIns/bankAccounts';
import { createStudioAt, test as apiTest } from '../support/apiTest';
import { waitUntil } from '../support/polling';
import { addExpense, connectTestBank, runBankImport } from '../support/testBank';

const test = apiTest.extend({
    studio: async ({ server }, provide) => provide(await createStudioAt(server, '2027-06-07T16:00:00Z')),
});

function buildDebit(date = '2027-06-04') {
    return buildSimpleFinTransaction(date, 'CITY PARKING', -1200);
}

function buildChecking(...transactions) {
    return { ...CHECKING_ACCOUNT, transactions };
}

function listTransactions(studio) {
    return studio.owner.listRecords(bankTransactionList);
}

test('connecting imports balances and transactions', async ({ server, studio }) => {
    await connectTestBank(server, studio, [buildChecking(buildDebit('2027-03-20')), CARD_ACCOUNT]);

    expect(await studio.owner.listRecords(bankAccountList)).toMatchObject([
        { institution: 'Tidewater Bank', name: 'Card', mask: '0087', balance: -128_437 },
        { institution: 'Tidewater Bank', name: 'Checking', mask: '4410', balance: 2_431_862 },
    ]);
    expect(await listTransactions(studio)).toMatchObject([
        { date: '2027-03-20', amount: -1200, accountLabel: 'Checking ··4410', reconciled: false },
    ]);
});

test('two different $12 debits on one day, imported three times, are two rows', async ({ server, studio }) => {
    await connectTestBank(server, studio, [buildChecking(buildDebit(), buildDebit())]);
    await runBankImport(studio);
    await runBankImport(studio);

    expect(await listTransactions(studio)).toHaveLength(2);
});

test('concurrent imports add a row once', async ({ server, studio }) => {
    const login = await connectTestBank(server, studio, []);
    login.accounts = [buildChecking(buildDebit())];

    await Promise.all(Array.from({ length: 4 }, () => importBankData(server.context, studio.workspaceId)));

    expect(await listTransactions(studio)).toHaveLength(1);
});

test('ids that repeat across accounts and banks stay separate', async ({ server, studio }) => {
    const checking = buildChecking(buildDebit());
    const otherAccount = { ...checking, id: 'payroll', name: 'Payroll' };
    const otherBank = { ...checking, org: { domain: 'second-bank.test' } };

    await connectTestBank(server, studio, [checking, otherAccount, otherBank]);

    expect(await listTransactions(studio)).toHaveLength(3);
});

test('a row that posts late is picked up beside an identical one', async ({ server, studio }) => {
    const checking = buildChecking(buildDebit('2027-05-28'));
    await connectTestBank(server, studio, [checking]);
    checking.transactions.push(buildDebit('2027-05-28'));

    await runBankImport(studio);

    expect(await listTransactions(studio)).toHaveLength(2);
});

test('a correction by the bank updates the row in place', async ({ server, studio }) => {
    const debit = buildDebit();
    await connectTestBank(server, studio, [buildChecking(debit)]);
    debit.amount = '-14.50';

    await runBankImport(studio);

    expect(await listTransactions(studio)).toMatchObject([{ amount: -1450 }]);
});

test('reconnecting duplicates nothing and keeps matches', async ({ server, studio }) => {
    const checking = buildChecking(buildDebit());
    await connectTestBank(server, studio, [checking]);
    const [{ id }] = await listTransactions(studio);
    const expenseId = await addExpense(studio);
    await studio.owner.sendEdit(bankTransactionMatchEdit, { id, expenseId });
    await studio.owner.sendEdit(bankDisconnectEdit, {});

    await connectTestBank(server, studio, [checking]);

    expect(await studio.owner.listRecords(bankAccountList)).toHaveLength(1);
    expect(await listTransactions(studio)).toMatchObject([{ id, expenseId }]);
});

test('when the provider issues new ids, only rows beyond the known ones are added', async ({ server, studio }) => {
    await connectTestBank(server, studio, [buildChecking(buildDebit(), buildDebit())]);

    await connectTestBank(server, studio, [{ ...buildChecking(buildDebit(), buildDebit(), buildDebit()), id: 'new' }]);
    await runBankImport(studio);

    expect(await studio.owner.listRecords(bankAccountList)).toHaveLength(1);
    expect(await listTransactions(studio)).toHaveLength(3);
});

test('errors in a successful response are kept for the user', async ({ server, studio }) => {
    const login = await connectTestBank(server, studio, [CHECKING_ACCOUNT]);
    login.errors = ['Tidewater Bank may need attention'];

    expect(await runBankImport(studio)).toMatchObject({ status: 'connected', messages: login.errors });
});

test('rows withheld during two months of provider errors arrive afterwards', async ({ server, studio }) => {
    const login = await connectTestBank(server, studio, [CHECKING_ACCOUNT]);
    login.errors = ['You must reauthenticate.'];
    server.clock.setNow('2027-08-15T16:00:00Z');
    await runBankImport(studio);
    Object.assign(login, { errors: [], accounts: [buildChecking(buildDebit('2027-06-09'))] });

    await runBankImport(studio);

    expect(await listTransactions(studio)).toMatchObject([{ date: '2027-06-09' }]);
});

test.for(['EUR', 'https://miles.test/currency'])(
    'an account in %s is skipped with a message',
    async (currency, { server, studio }) => {
        await connectTestBank(server, studio, [{ ...buildChecking(buildDebit()), name: 'Travel', currency }]);

        expect((await runBankImport(studio)).messages).toEqual(['Travel was skipped, because it isn’t in US dollars.']);
        expect(await studio.owner.listRecords(bankAccountList)).toEqual([]);
    },
);

test.for([
    ['2027-06-01T02:30:00Z', '2027-05-31'],
    ['2027-06-01T00:00:00Z', '2027-06-01'],
])('a row posted at %s is dated %s', async ([postedAt, date], { server, studio }) => {
    await connectTestBank(server, studio, [buildChecking({ ...buildDebit(), posted: Date.parse(postedAt) / 1000 })]);

    expect(await listTransactions(studio)).toMatchObject([{ date }]);
});

apiTest('the scheduled job imports without a request from a user', async ({ server, studio }) => {
    // The connections of earlier tests would delay this one, because scheduled imports are staggered.
    await server.context.database.deleteFrom('bankConnections').execute();
    const login = await connectTestBank(server, studio, []);
    login.accounts = [CHECKING_ACCOUNT];

    await bankImportScheduleJob.run(undefined, server.context);

    const account = await waitUntil(async () => (await studio.owner.listRecords(bankAccountList))[0]);
    expect(account.mask).toBe('4410');
});
