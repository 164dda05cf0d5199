// Parses the Account Set of SimpleFIN version 1: https://www.simplefin.org/protocol-v1.html
import { deriveId, LIMITS, SECOND_MS, toInstant } from '@cuelamp/core';
import { z } from 'zod';
import { BankError } from './bankError';

const DECIMAL_AMOUNT = /^([+-]?)(?=\.?\d)(\d{0,13})(?:\.(\d*))?$/;
const MAX_EPOCH_SECONDS = Date.parse('2199-12-30') / SECOND_MS;
const MAX_MESSAGE_LENGTH = 500;

/** Parses a decimal string into cents without floating-point arithmetic, rounding half away from zero. Returns NaN for other text. */
export function parseDecimalCents(text: string): number {
    const match = DECIMAL_AMOUNT.exec(text.trim());
    if (!match) return NaN;
    const [, sign, dollars = '', fraction = ''] = match;
    const cents = Number(dollars + fraction.padEnd(2, '0').slice(0, 2)) + (fraction.charAt(2) >= '5' ? 1 : 0);
    return sign === '-' && cents > 0 ? -cents : cents;
}

/** One line of at most `maxLength` characters, without control characters or unpaired surrogates. */
function createDisplayTextSchema(maxLength: number) {
    return z.string().transform((text) =>
        text
            .slice(0, maxLength)
            .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
            .trim(),
    );
}

const labelSchema = createDisplayTextSchema(LIMITS.nameLength);
const messageSchema = createDisplayTextSchema(MAX_MESSAGE_LENGTH);
const decimalCentsSchema = z.string().transform(parseDecimalCents).pipe(z.int());
const epochSecondsSchema = z.number().min(0).max(MAX_EPOCH_SECONDS);

const transactionSchema = z
    .object({
        id: z.string().min(1),
        posted: epochSecondsSchema,
        amount: decimalCentsSchema,
        description: labelSchema,
        pending: z.boolean().nullish(),
    })
    .transform(({ id, posted, amount, description, pending }) => ({
        id,
        postedAt: toInstant(posted * SECOND_MS),
        amount,
        description: description || 'No description',
        isPending: pending === true || posted === 0,
    }));
export type ProviderTransaction = z.infer<typeof transactionSchema>;

const dollarAccountSchema = z
    .object({
        org: z.object({ name: labelSchema.nullish(), domain: labelSchema.nullish() }),
        id: z.string().min(1),
        name: labelSchema,
        currency: z.literal('USD'),
        balance: decimalCentsSchema,
        'balance-date': epochSecondsSchema,
        // An invalid transaction becomes null, so that it does not block the others.
        transactions: z.array(transactionSchema.nullable().catch(null)).nullish(),
    })
    .transform(({ org, id, name, balance, 'balance-date': balanceDate, transactions }) => ({
        // An account id is unique only within its organization.
        sourceId: deriveId('bank-account', org.domain || org.name || '', id),
        institution: org.name || org.domain || 'Bank',
        name: name || 'Account',
        balance,
        balanceAt: toInstant(balanceDate * SECOND_MS),
        transactions: (transactions ?? []).filter((row) => row !== null).filter((row) => !row.isPending),
        hasInvalidTransactions: transactions?.includes(null) ?? false,
    }));
export type ProviderAccount = z.infer<typeof dollarAccountSchema>;

const otherCurrencyAccountSchema = z.object({
    name: labelSchema,
    currency: z.string().refine((currency) => currency !== 'USD'),
});

const responseSchema = z.object({
    errors: z.array(messageSchema).default([]),
    /** Version 2's replacement for `errors`. */
    errlist: z.array(z.object({ msg: messageSchema })).default([]),
    accounts: z.array(z.union([dollarAccountSchema, otherCurrencyAccountSchema])),
});

export interface AccountSet {
    /** The accounts in US dollars, with their posted transactions. */
    accounts: ProviderAccount[];
    otherCurrencyAccountNames: string[];
    /** Messages for the user. When there is one, `accounts` may be incomplete. */
    errors: string[];
}

function parseResponse(body: string): z.infer<typeof responseSchema> {
    try {
        return responseSchema.parse(JSON.parse(body));
    } catch {
        throw new BankError('invalid_response', 'The response body is not a SimpleFIN account set');
    }
}

export function parseAccountSet(body: string): AccountSet {
    const response = parseResponse(body);
    const accounts = response.accounts.filter((account) => 'sourceId' in account);
    const invalidTransactionErrors = accounts
        .filter((account) => account.hasInvalidTransactions)
        .map(({ name }) => `Some transactions in ${name} couldn’t be read, so they were left out.`);
    return {
        accounts,
        otherCurrencyAccountNames: response.accounts.filter((account) => 'currency' in account).map(({ name }) => name),
        errors: [...response.errors, ...response.errlist.map(({ msg }) => msg), ...invalidTransactionErrors],
    };
}
