import { setTimeout as sleep } from 'node:timers/promises';
import {
    addDays,
    BANK_CONNECTION_ID,
    bankConnectionType,
    bankTransactionExcludeEdit,
    bankTransactionMatchEdit,
    bankTransactionType,
    expenseType,
    findRecords,
    getEarlier,
    getRecord,
    paymentType,
    suggestMatches,
    type BankConnection,
    type Expense,
    type Payment,
} from '@cuelamp/core';
import { connectBank } from '@cuelamp/server/domains/books/bank/bankConnect';
import {
    buildSimpleFinTransaction,
    CARD_ACCOUNT,
    CHECKING_ACCOUNT,
    SAVINGS_ACCOUNT,
    type SimpleFinAccount,
} from '../standIns/bankAccounts';
import type { StudioBuilder } from './studioBuilder';
import type { SampleStudio } from './team';

const HISTORY_DAYS = 40;
const OPEN_SUGGESTION_COUNT = 2;
const POLL_INTERVAL_MS = 10;
const CHECKING_CATEGORIES = ['Rent', 'Utilities', 'Contractors', 'Insurance', 'Fees'];
const SAVINGS_TRANSFER = 'TRANSFER TO SAVINGS 9921';

/** Returns the connection once its running import has finished. */
export async function waitForBankImport(studio: Pick<StudioBuilder, 'read'>): Promise<BankConnection> {
    const connection = await studio.read(getRecord(bankConnectionType, BANK_CONNECTION_ID));
    if (connection.status !== 'importing') return connection;
    await sleep(POLL_INTERVAL_MS);
    return waitForBankImport(studio);
}

function buildAccounts(today: string, expenses: Expense[], payments: Payment[]): SimpleFinAccount[] {
    const isPaidFromChecking = ({ category }: Expense) => CHECKING_CATEGORIES.includes(category);
    const buildDebit = ({ date, vendor, amount }: Expense) =>
        buildSimpleFinTransaction(getEarlier(addDays(date, 1), today), vendor.toUpperCase(), -amount);
    const buildDeposit = ({ date, clientName, amount }: Payment) =>
        buildSimpleFinTransaction(date, clientName.toUpperCase(), amount);

    const checkingTransactions = [
        ...expenses.filter(isPaidFromChecking).map(buildDebit),
        ...payments.map(buildDeposit),
        buildSimpleFinTransaction(addDays(today, -6), 'PAYMENT TO CARD 0087', -142_650),
        buildSimpleFinTransaction(addDays(today, -9), SAVINGS_TRANSFER, -200_000),
    ];
    const cardTransactions = [
        ...expenses.filter((expense) => !isPaidFromChecking(expense)).map(buildDebit),
        buildSimpleFinTransaction(addDays(today, -2), 'SQ *HARBOR DELI', -2840),
        buildSimpleFinTransaction(addDays(today, -4), 'VALVE EXCHANGE 0419', -21_900),
        buildSimpleFinTransaction(addDays(today, -6), 'PAYMENT RECEIVED', 142_650),
    ];
    const savingsTransactions = [buildSimpleFinTransaction(addDays(today, -9), 'TRANSFER FROM CHECKING', 200_000)];
    return [
        { ...CHECKING_ACCOUNT, transactions: checkingTransactions },
        { ...CARD_ACCOUNT, transactions: cardTransactions },
        { ...SAVINGS_ACCOUNT, transactions: savingsTransactions },
    ];
}

export async function loadSampleBank(studio: SampleStudio): Promise<void> {
    const { owner, manager } = studio.staff;
    const date = { gte: addDays(studio.today, -HISTORY_DAYS) };
    const expenses = await studio.read(findRecords(expenseType, { date }));
    const payments = await studio.read(findRecords(paymentType, { date, reversedAt: null, method: { not: 'cash' } }));

    const { setupToken } = studio.standIns.bank.createLogin(buildAccounts(studio.today, expenses, payments));
    await connectBank(studio.context, owner, setupToken);
    await waitForBankImport(studio);

    const newestFirst = { orderBy: { field: 'date', direction: 'desc' } } as const;
    const transactions = await studio.read(findRecords(bankTransactionType, {}, newestFirst));
    for (const { transaction, expense } of suggestMatches(transactions, expenses).slice(OPEN_SUGGESTION_COUNT)) {
        await studio.runEdit(manager, bankTransactionMatchEdit, { id: transaction.id, expenseId: expense.id });
    }
    for (const { id } of transactions.filter(({ description }) => description === SAVINGS_TRANSFER)) {
        await studio.runEdit(manager, bankTransactionExcludeEdit, { id, resolution: 'transfer' });
    }
}
