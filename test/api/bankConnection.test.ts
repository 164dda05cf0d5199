import {
    addMinutes,
    bankAccountList,
    bankConnectEndpoint,
    bankConnectionList,
    bankDisconnectEdit,
    bankImportRequestEdit,
    bankSetupEndpoint,
    bankTransactionList,
} from '@cuelamp/core';
import { importBankData } from '@cuelamp/server/domains/books/bank/bankImport';
import { findConnectionState } from '@cuelamp/server/domains/books/bank/connectionState';
import { DAILY_REQUEST_LIMIT } from '@cuelamp/server/domains/books/bank/requestBudget';
import { createBankClient } from '@cuelamp/server/services/bank/bankClient';
import { expect } from 'vitest';
import { buildSimpleFinTransaction, CHECKING_ACCOUNT } from '../../dev/standIns/bankAccounts';
import { test } from '../support/apiTest';
import {
    BANK_FAULT_CASES,
    connectTestBank,
    getStudioToday,
    importTransactions,
    runBankImport,
} from '../support/testBank';

test.afterEach(({ server }) => {
    Object.assign(server.standIns.bank.faults, { claim: undefined, accounts: undefined });
    server.context.services.bank = createBankClient(server.context.settings.bank);
});

test.for([
    ...BANK_FAULT_CASES,
    ['hang', 'unavailable', { accountsMs: 50 }],
    ['hangInBody', 'unavailable', { accountsMs: 50 }],
])(
    'the fault %s sets the status %s and changes no transaction',
    async ([fault, status, timeouts], { server, studio }) => {
        const transactions = await importTransactions(server, studio, { PARKING: -1200 });
        server.context.services.bank = createBankClient(server.context.settings.bank, timeouts);
        server.standIns.bank.faults.accounts = fault;

        expect(await runBankImport(studio)).toMatchObject({ status });
        expect(await studio.owner.listRecords(bankTransactionList)).toEqual(transactions);
    },
);

test('the import after a failure catches up', async ({ server, studio }) => {
    const transactions = [];
    await connectTestBank(server, studio, [{ ...CHECKING_ACCOUNT, transactions }]);
    transactions.push(buildSimpleFinTransaction(getStudioToday(studio), 'PARKING', -1200));
    server.standIns.bank.faults.accounts = 'serverError';
    await runBankImport(studio);
    server.standIns.bank.faults.accounts = undefined;

    expect(await runBankImport(studio)).toMatchObject({ status: 'connected' });
    expect(await studio.owner.listRecords(bankTransactionList)).toHaveLength(1);
});

test('a used token is refused with a warning to disable it', async ({ server, studio }) => {
    const { setupToken } = await connectTestBank(server, studio, []);

    await expect(studio.owner.callEndpoint(bankConnectEndpoint, { setupToken })).rejects.toMatchObject({
        field: 'setupToken',
        message: expect.stringMatching(/may be compromised: disable it/),
    });
});

test('a failed reconnect leaves the existing connection working', async ({ server, studio }) => {
    await connectTestBank(server, studio, [CHECKING_ACCOUNT]);
    server.standIns.bank.faults.claim = 'serverError';

    await expect(connectTestBank(server, studio, [])).rejects.toMatchObject({ status: 409, code: 'bank_unavailable' });

    expect(await runBankImport(studio)).toMatchObject({ status: 'connected' });
});

test('the access password is in no row or log line', async ({ server, studio }) => {
    const { password } = await connectTestBank(server, studio, [CHECKING_ACCOUNT]);
    server.standIns.bank.faults.accounts = 'connectionReset';
    await importBankData(server.context, studio.workspaceId);

    const readTable = (table) => server.context.database.selectFrom(table).selectAll().execute();
    const stored = JSON.stringify([await readTable('bankConnections'), await readTable('editLog'), server.logLines]);

    expect(stored).toContain('Bank import failed');
    expect(stored).not.toContain(password);
});

test('a changed SECRET_KEY asks for a reconnect', async ({ server, studio }) => {
    await connectTestBank(server, studio, [CHECKING_ACCOUNT]);
    const settings = { ...server.context.settings, SECRET_KEY: 'another-secret-key-0123456789abcdef' };

    await importBankData({ ...server.context, settings }, studio.workspaceId);

    expect(await studio.owner.listRecords(bankConnectionList)).toMatchObject([{ status: 'revoked' }]);
});

test('manual imports stop at the daily request limit, and resume a day later', async ({ server, studio }) => {
    const login = await connectTestBank(server, studio, []);
    for (let index = 0; index < DAILY_REQUEST_LIMIT; index++) await runBankImport(studio);

    expect(login.requests).toHaveLength(DAILY_REQUEST_LIMIT);
    expect(await runBankImport(studio)).toMatchObject({ status: 'rate_limited' });

    server.clock.setNow(addMinutes(server.clock.getNow(), 24 * 60));
    expect(await runBankImport(studio)).toMatchObject({ status: 'connected' });
});

test('disconnecting keeps accounts and transactions', async ({ server, studio }) => {
    const transactions = await importTransactions(server, studio, { PARKING: -1200 });

    await studio.owner.sendEdit(bankDisconnectEdit, {});

    expect(await studio.owner.listRecords(bankAccountList)).toHaveLength(1);
    expect(await studio.owner.listRecords(bankTransactionList)).toEqual(transactions);
});

test('disconnecting erases the access URL and stops imports', async ({ server, studio }) => {
    await connectTestBank(server, studio, []);

    await studio.owner.sendEdit(bankDisconnectEdit, {});

    const state = await findConnectionState(server.context.database, studio.workspaceId);
    expect(state.encryptedAccessUrl).toBeNull();
    await expect(studio.owner.sendEdit(bankImportRequestEdit, {})).rejects.toMatchObject({
        code: 'bank_not_connected',
    });
});

test('an import that finishes after a disconnect writes nothing', async ({ server, studio }) => {
    const login = await connectTestBank(server, studio, []);
    login.accounts = [CHECKING_ACCOUNT];
    const { bank } = server.context.services;
    const { fetchAccountSet } = bank;
    bank.fetchAccountSet = async (...args) => {
        await studio.owner.sendEdit(bankDisconnectEdit, {});
        return fetchAccountSet(...args);
    };

    await importBankData(server.context, studio.workspaceId);

    expect(await studio.owner.listRecords(bankConnectionList)).toMatchObject([{ status: 'disconnected' }]);
    expect(await studio.owner.listRecords(bankAccountList)).toEqual([]);
});

test('a server without bank settings says so', async ({ server, studio }) => {
    server.context.services.bank = undefined;

    expect(await studio.owner.callEndpoint(bankSetupEndpoint, {})).toEqual({ url: null });
    await expect(connectTestBank(server, studio, [])).rejects.toMatchObject({ code: 'bank_not_set_up' });
});
