import { z } from 'zod';
import { idSchema, LIMITS, nameSchema } from '../fields';
import { formatDuration } from '../time/formatting';
import { MINUTE_MS } from '../time/instants';
import { centsSchema } from './amounts';

/** Six decimals price any number of minutes to the cent at whole-dollar hourly rates up to $1,000. */
export const QUANTITY_DECIMALS = 6;
export const TAX_PERCENT_DECIMALS = 4;
const MAX_QUANTITY = 100_000;

function hasAtMostDecimals(value: number, decimalCount: number): boolean {
    return Number(value.toFixed(decimalCount)) === value;
}

const quantitySchema = z
    .number()
    .positive('Enter a quantity above zero.')
    .max(MAX_QUANTITY, 'A quantity can be at most 100,000.')
    .refine((quantity) => hasAtMostDecimals(quantity, QUANTITY_DECIMALS), `Use at most ${QUANTITY_DECIMALS} decimals.`);

export const taxPercentSchema = z
    .number()
    .min(0, 'Sales tax can’t be negative.')
    .max(100, 'Sales tax can be at most 100%.')
    .refine(
        (percent) => hasAtMostDecimals(percent, TAX_PERCENT_DECIMALS),
        `Use at most ${TAX_PERCENT_DECIMALS} decimals.`,
    );

const DECIMAL_TEXT = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_QUANTITY = /^[1-9]\d{0,2},\d{3}$/;

function parseDecimal(text: string): number {
    return Number(text.replace(',', '.'));
}

/** A form field: "1.5" or "1,5" in, a quantity out. */
export const quantityTextSchema = z
    .string()
    .trim()
    .regex(DECIMAL_TEXT, 'Enter a number, like 1.5.')
    .refine((text) => !AMBIGUOUS_QUANTITY.test(text), 'Leave out the comma, or use a point for decimals.')
    .transform(parseDecimal)
    .pipe(quantitySchema);

/** A form field: "8.875" or "8,875 %" in, a percentage out. An empty field means no tax. */
export const taxPercentTextSchema = z
    .string()
    .overwrite((text) => text.replace('%', '').trim() || '0')
    .regex(DECIMAL_TEXT, 'Enter a percentage, like 8.875.')
    .transform(parseDecimal)
    .pipe(taxPercentSchema);

export const invoiceLineSchema = z.object({
    description: nameSchema,
    quantity: quantitySchema,
    unitPrice: centsSchema,
    /** The session time that the line bills. It is independent of `quantity`, so a flat rate still covers the session. */
    sessionTime: z
        .object({
            sessionId: idSchema,
            minutes: z
                .int()
                .min(1)
                .max(LIMITS.sessionDays * 24 * 60),
        })
        .optional(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

export const invoiceLinesSchema = z
    .array(invoiceLineSchema)
    .min(1, 'Add at least one line.')
    .max(LIMITS.linesPerInvoice, `An invoice can have at most ${LIMITS.linesPerInvoice} lines.`);

export function toHourQuantity(minutes: number): number {
    return Number((minutes / 60).toFixed(QUANTITY_DECIMALS));
}

/** Returns "1h 20m" when the quantity of the line is the session time that it bills. */
export function formatLineDuration({ quantity, sessionTime }: InvoiceLine): string | undefined {
    if (!sessionTime || toHourQuantity(sessionTime.minutes) !== quantity) return undefined;
    return formatDuration(sessionTime.minutes * MINUTE_MS);
}
