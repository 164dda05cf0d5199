import { countDaysBetween, formatDate, isInvoicePastDue, type Invoice } from '@cuelamp/core';
import { moneyText } from '@/text/money';

/** "Jan 21" or, in another year, "Jan 21, 2026". */
export function formatShortDate(date: string, today: string): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'withYear');
}

/** "due Jan 21", "due today" or "5 days late". */
export function formatDueDate(invoice: Invoice, today: string): string {
    const { dueDate } = invoice;
    if (isInvoicePastDue(invoice, today)) return moneyText.daysLate(countDaysBetween(dueDate, today));
    return dueDate === today ? moneyText.dueToday : moneyText.dueOn(formatShortDate(dueDate, today));
}
