import { randomUUID } from 'node:crypto';
import {
    bankConnectEndpoint,
    bankImportRequestEdit,
    bankTransactionList,
    expenseCreateEdit,
    toLocalDate,
    type BankConnection,
    type BankTransaction,
    type Expense,
} from '@cuelamp/core';
import { waitForBankImport } from '../../dev/sample/bank';
import type { BankLogin } from '../../dev/standIns/bank';
import { buildSimpleFinTransaction, CHECKING_ACCOUNT, type SimpleFinAccount } from '../../dev/standIns/bankAccounts';
import type { TestServer } from './testServer';
import type { TestStudio } from './testStudio';

/** Each stand-in fault that fails without a timeout, and the expected failure. */
export const BANK_FAULT_CASES = [
    ['unpaid', 'unpaid'],
    ['revoked', 'revoked'],
    ['rateLimited', 'rate_limited'],
    ['serverError', 'unavailable'],
    ['connectionReset', 'unavailable'],
    ['invalidBody', 'invalid_response'],
    ['truncatedBody', 'invalid_response'],
];

export function getStudioToday({ context, timezone }: TestStudio): string {
    return toLocalDate(context.services.clock.getNow(), timezone);
}

/** Connects `studio` to the stand-in with a new token for `accounts`, and waits for the import. */
export async function connectTestBank(
    server: TestServer,
    studio: TestStudio,
    accounts: SimpleFinAccount[],
): Promise<BankLogin> {
    const login = server.standIns.bank.createLogin(accounts);
    await studio.owner.callEndpoint(bankConnectEndpoint, { setupToken: login.setupToken });
    await waitForBankImport(studio);
    return login;
}

export async function runBankImport(studio: TestStudio): Promise<BankConnection> {
    await studio.owner.sendEdit(bankImportRequestEdit, {});
    return waitForBankImport(studio);
}

/** Imports one transaction dated today per entry of `centsByDescription`, and returns them in that order. */
export async function importTransactions(
    server: TestServer,
    studio: TestStudio,
    centsByDescription: Record<string, number>,
): Promise<BankTransaction[]> {
    const transactions = Object.entries(centsByDescription).map(([description, cents]) =>
        buildSimpleFinTransaction(getStudioToday(studio), description, cents),
    );
    await connectTestBank(server, studio, [{ ...CHECKING_ACCOUNT, transactions }]);
    const imported = await studio.owner.listRecords(bankTransactionList);
    return transactions.flatMap(({ description }) => imported.filter((record) => record.description === description));
}

/** Adds an expense and returns its id. By default it is $42.10 of supplies from Cable Barn, dated today. */
export async function addExpense(
    studio: TestStudio,
    fields: Partial<Pick<Expense, 'vendor' | 'date' | 'amount' | 'category'>> = {},
): Promise<string> {
    const id = randomUUID();
    const defaults = { vendor: 'Cable Barn', date: getStudioToday(studio), amount: 4210, category: 'Supplies' };
    await studio.runEdit(studio.owner, expenseCreateEdit, { ...defaults, ...fields, id });
    return id;
}
