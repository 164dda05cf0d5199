import { z } from 'zod';

export const LIMITS = {
    jsonBodyBytes: 1024 * 1024,
    nameLength: 200,
    noteLength: 5000,
    portsPerDevice: 1024,
    itemsPerChecklist: 500,
    linesPerInvoice: 200,
    amountCents: 1_000_000_000,
    sessionDays: 31,
    receiptBytes: 10 * 1024 * 1024,
    receiptPixels: 100_000_000,
    receiptPages: 50,
} as const;

/** Matches NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const YEAR_RANGE_MESSAGE = 'Choose a date between 1970 and 2199.';

function isInYearRange(isoText: string): boolean {
    return isoText >= '1970' && isoText < '2200';
}

export function createTextSchema(maxLength: number) {
    return z
        .string()
        .trim()
        .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
        .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'This text has a character that can’t be saved.');
}

export const idSchema = z.guid('Expected a UUID.').toLowerCase();
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1, 'Fill this in.');
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const searchSchema = createTextSchema(LIMITS.nameLength);

export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .max(254, { error: 'Use at most 254 characters.', abort: true })
    .regex(z.regexes.html5Email, 'Enter an email address like name@studio.com.');

/** An instant, normalized to UTC with milliseconds so that string order is chronological order. */
export const instantSchema = z.iso
    .datetime({ offset: true, abort: true, error: 'Expected an ISO 8601 time with a zone offset.' })
    .overwrite((text) => new Date(text).toISOString())
    .refine(isInYearRange, { error: YEAR_RANGE_MESSAGE, abort: true });

/** A calendar date, YYYY-MM-DD. */
export const dateSchema = z.iso
    .date({ error: 'Choose a date.', abort: true })
    .refine(isInYearRange, YEAR_RANGE_MESSAGE);

/** A wall-clock time, HH:mm. */
export const localTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

/** A boolean that is also accepted in its query string form. */
export const flagSchema = z.union([z.boolean(), z.stringbool()]);
