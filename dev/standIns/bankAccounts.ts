import { randomUUID } from 'node:crypto';
import { addDays, countDaysBetween, formatDecimalAmount, listDates, SECOND_MS, toInstant } from '@cuelamp/core';

/** The wire formats of SimpleFIN version 1. */
export interface SimpleFinTransaction {
    id: string;
    posted: number;
    amount: string;
    description: string;
    pending?: boolean;
}

export interface SimpleFinAccount {
    org: { name?: string; domain?: string };
    id: string;
    name: string;
    currency: string;
    balance: string;
    transactions?: SimpleFinTransaction[];
}

const ACCOUNT_DEFAULTS = { org: { name: 'Tidewater Bank', domain: 'tidewater.test' }, currency: 'USD' };
export const CHECKING_ACCOUNT = { ...ACCOUNT_DEFAULTS, id: 'checking', name: 'Checking (4410)', balance: '24318.62' };
export const CARD_ACCOUNT = { ...ACCOUNT_DEFAULTS, id: 'card', name: 'Card (0087)', balance: '-1284.37' };
export const SAVINGS_ACCOUNT = { ...ACCOUNT_DEFAULTS, id: 'savings', name: 'Savings (9921)', balance: '40000.00' };

const CARD_PURCHASES = [
    { description: 'CORNER ROASTERS', amount: '-28.40' },
    { description: 'CABLE BARN 0231', amount: '-64.95' },
    { description: 'SQ *HARBOR DELI', amount: '-47.18' },
    { description: 'REEL TAPE SUPPLY', amount: '-349.00' },
    { description: 'CITY PARKING 114', amount: '-12.00' },
];

/** Returns noon UTC of `date` in epoch seconds. */
function toPostedTime(date: string): number {
    return Date.parse(`${date}T12:00:00Z`) / SECOND_MS;
}

export function buildSimpleFinTransaction(date: string, description: string, cents: number): SimpleFinTransaction {
    return { id: randomUUID(), posted: toPostedTime(date), description, amount: formatDecimalAmount(cents) };
}

/** Three accounts, with the same card purchases every week after `afterDate`. */
export function generateAccounts(afterDate: string): SimpleFinAccount[] {
    const today = toInstant(Date.now()).slice(0, 10);
    const transactions = listDates(addDays(afterDate, 1), countDaysBetween(afterDate, today) - 1).flatMap((date) => {
        const purchase = CARD_PURCHASES[new Date(date).getUTCDay() - 1];
        return purchase ? [{ ...purchase, id: date, posted: toPostedTime(date) }] : [];
    });
    return [CHECKING_ACCOUNT, { ...CARD_ACCOUNT, transactions }, SAVINGS_ACCOUNT];
}
