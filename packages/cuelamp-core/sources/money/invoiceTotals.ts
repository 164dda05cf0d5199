// Products of cents and quantities exceed 2^53, so they are computed with BigInt.
import { sumCents } from './amounts';
import { QUANTITY_DECIMALS, TAX_PERCENT_DECIMALS, type InvoiceLine } from './invoiceLine';

type PricedLine = Pick<InvoiceLine, 'quantity' | 'unitPrice'>;

/** Returns `cents * numerator / denominator`, rounded half up. All arguments are non-negative integers. */
function scaleCents(cents: number, numerator: number, denominator: number): number {
    return Number((2n * BigInt(cents) * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator)));
}

/** Returns `value * 10^decimalCount` by moving the decimal point in its text. */
function toScaledInteger(value: number, decimalCount: number): number {
    return Number(value.toFixed(decimalCount).replace('.', ''));
}

export function getLineAmount({ quantity, unitPrice }: PricedLine): number {
    return scaleCents(unitPrice, toScaledInteger(quantity, QUANTITY_DECIMALS), 10 ** QUANTITY_DECIMALS);
}

/** Each line is rounded once, and the tax once, on the subtotal. */
export function getInvoiceTotals(lines: PricedLine[], taxPercent: number) {
    const subtotal = sumCents(lines.map(getLineAmount));
    const tax = scaleCents(
        subtotal,
        toScaledInteger(taxPercent, TAX_PERCENT_DECIMALS),
        100 * 10 ** TAX_PERCENT_DECIMALS,
    );
    return { subtotal, tax, total: subtotal + tax };
}

/**
 * Returns the sales tax in a new payment of `amount`. Rounding the running total instead of each share makes the
 * shares of a fully paid invoice sum to its tax. The clamp applies only after a reversal.
 */
export function getPaymentTaxShare(
    { total, tax, paid, taxPaid }: { total: number; tax: number; paid: number; taxPaid: number },
    amount: number,
): number {
    const share = scaleCents(tax, paid + amount, total) - taxPaid;
    return Math.min(Math.max(share, 0), amount);
}
