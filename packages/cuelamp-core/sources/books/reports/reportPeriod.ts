import { z } from 'zod';
import { dateSchema } from '../../fields';
import { addDays, countDaysBetween, getMonthEndDate, getMonthStartDate } from '../../time/dates';
import { formatDate } from '../../time/formatting';
import { getEarlier } from '../../time/instants';

export const reportUnitSchema = z.enum(['month', 'quarter', 'year']);
export type ReportUnit = z.infer<typeof reportUnitSchema>;

const MONTHS_PER_UNIT: Record<ReportUnit, number> = { month: 1, quarter: 3, year: 12 };

/** `from` and `to` are both included. */
export const reportPeriodSchema = z
    .object({ from: dateSchema, to: dateSchema })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The end can’t be before the start.' });
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

/** Returns 0 for January. */
function getMonthIndex(date: string): number {
    return new Date(date).getUTCMonth();
}

/** Returns the calendar month, quarter or year that is `offset` units after the one containing `date`. */
export function getReportPeriod(unit: ReportUnit, date: string, offset = 0): ReportPeriod {
    const monthCount = MONTHS_PER_UNIT[unit];
    const from = getMonthStartDate(date, offset * monthCount - (getMonthIndex(date) % monthCount));
    return { from, to: addDays(getMonthStartDate(from, monthCount), -1) };
}

/** Returns undefined unless the period is exactly one calendar month, quarter or year. */
export function findReportUnit({ from, to }: ReportPeriod): ReportUnit | undefined {
    return reportUnitSchema.options.find((unit) => {
        const calendarPeriod = getReportPeriod(unit, from);
        return calendarPeriod.from === from && calendarPeriod.to === to;
    });
}

/** Returns the previous calendar month, quarter or year, or for any other period the same number of days before it. */
export function getPreviousReportPeriod(period: ReportPeriod): ReportPeriod {
    const unit = findReportUnit(period);
    if (unit) return getReportPeriod(unit, period.from, -1);
    const to = addDays(period.from, -1);
    return { from: addDays(to, -countDaysBetween(period.from, period.to)), to };
}

/** Like `getPreviousReportPeriod`, but while `period` is in progress it has only as many days as have elapsed. */
export function getComparisonPeriod(period: ReportPeriod, today: string): ReportPeriod {
    const { from, to } = getPreviousReportPeriod(period);
    if (today >= period.to) return { from, to };
    return { from, to: getEarlier(addDays(from, countDaysBetween(period.from, today)), to) };
}

/** "January 2027", "Q4 2026", "2026" or "Jan 5 – Feb 2, 2027". */
export function formatReportPeriod(period: ReportPeriod): string {
    const year = period.from.slice(0, 4);
    switch (findReportUnit(period)) {
        case 'month':
            return formatDate(period.from, 'monthYear');
        case 'quarter':
            return `Q${getMonthIndex(period.from) / MONTHS_PER_UNIT.quarter + 1} ${year}`;
        case 'year':
            return year;
        default: {
            const start = formatDate(period.from, period.to.startsWith(year) ? 'monthDay' : 'withYear');
            return `${start} – ${formatDate(period.to, 'withYear')}`;
        }
    }
}

/** Splits `period` into calendar months, or into runs of seven days from its start. */
export function splitReportPeriod(period: ReportPeriod, interval: 'week' | 'month'): ReportPeriod[] {
    const parts: ReportPeriod[] = [];
    let { from } = period;
    while (from <= period.to) {
        const to = getEarlier(interval === 'week' ? addDays(from, 6) : getMonthEndDate(from), period.to);
        parts.push({ from, to });
        from = addDays(to, 1);
    }
    return parts;
}
