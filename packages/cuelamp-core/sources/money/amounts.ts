import { z } from 'zod';
import { LIMITS } from '../fields';

const AMOUNT_LIMIT_MESSAGE = 'Amounts can be at most $10,000,000.';

export const centsSchema = z
    .int('Expected a whole number of cents.')
    .min(0, 'The amount can’t be negative.')
    .max(LIMITS.amountCents, AMOUNT_LIMIT_MESSAGE);
export const positiveCentsSchema = centsSchema.min(1, 'Enter an amount above zero.');

const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const COMMA_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const DOT_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/;
const SPACE_GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/;
const AMOUNT_FORMATS = [PLAIN_AMOUNT, COMMA_GROUPED_AMOUNT, DOT_GROUPED_AMOUNT, SPACE_GROUPED_AMOUNT];
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}\.\d{3}$/;
const CURRENCY_AFFIX = /^(?:US\$|\$|USD)|(?:\$|USD)$/gi;

/** Parses typed dollars into integer cents without floating-point arithmetic. */
export function parseAmount(text: string): { cents: number } | { error: string } {
    const amount = text.trim().replace(CURRENCY_AFFIX, '').trim();
    if (/^[-−(]/.test(amount)) return { error: 'The amount can’t be negative.' };
    if (AMBIGUOUS_AMOUNT.test(amount)) {
        return { error: `${amount} is ambiguous. Type ${amount.replace('.', '')} or ${amount.slice(0, -1)}.` };
    }
    const match = AMOUNT_FORMATS.map((format) => format.exec(amount)).find(Boolean);
    if (!match || !/\d/.test(amount)) return { error: 'Enter an amount in dollars, like 42.10.' };

    const [, dollars = '', fraction = ''] = match;
    const cents = Number(dollars.replace(/\D/g, '') + fraction.padEnd(2, '0'));
    return cents > LIMITS.amountCents ? { error: AMOUNT_LIMIT_MESSAGE } : { cents };
}

/** A form field: typed dollars in, cents out. */
export const amountTextSchema = z.string().transform((text, context) => {
    const result = parseAmount(text);
    if ('cents' in result) return result.cents;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
});

/** "-1250.00", for inputs and exports. */
export function formatDecimalAmount(cents: number): string {
    const digits = String(Math.abs(cents)).padStart(3, '0');
    return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "$1,250.00" or "−$18.00". */
export function formatAmount(cents: number): string {
    const grouped = formatDecimalAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
    return `${cents < 0 ? '−' : ''}$${grouped}`;
}

/** Like `formatAmount`, without ".00" on whole dollars. */
export function formatShortAmount(cents: number): string {
    return formatAmount(cents).replace(/\.00$/, '');
}

/** "$950", "$15.2k" or "$1.25M", rounded to three digits, for chart labels. */
export function formatCompactAmount(cents: number): string {
    const dollars = Number(Math.round(cents / 100).toPrecision(3));
    if (dollars >= 1_000_000) return `$${dollars / 1_000_000}M`;
    return dollars >= 1000 ? `$${dollars / 1000}k` : `$${dollars}`;
}

export function sumCents(amounts: number[]): number {
    return amounts.reduce((sum, amount) => sum + amount, 0);
}
