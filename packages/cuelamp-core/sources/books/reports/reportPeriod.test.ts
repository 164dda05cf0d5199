import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, countDaysBetween, listDates } from '../../time/dates';
import {
    formatReportPeriod,
    getComparisonPeriod,
    getPreviousReportPeriod,
    getReportPeriod,
    splitReportPeriod,
} from './reportPeriod';

const dates = fc.integer({ min: 0, max: 3000 }).map((dayCount) => addDays('2023-01-01', dayCount));
const units = fc.constantFrom('month', 'quarter', 'year');

function listPeriodDates({ from, to }) {
    return listDates(from, countDaysBetween(from, to) + 1);
}

test.for([
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['quarter', '2026-11-30', '2026-10-01', '2026-12-31'],
    ['year', '2027-12-31', '2027-01-01', '2027-12-31'],
])('the %s of %s runs from %s to %s', ([unit, date, from, to]) => {
    expect(getReportPeriod(unit, date)).toEqual({ from, to });
});

test.for([
    ['2027-01-01', '2027-01-31', 'January 2027'],
    ['2026-10-01', '2026-12-31', 'Q4 2026'],
    ['2026-01-01', '2026-12-31', '2026'],
    ['2027-02-01', '2027-04-30', 'Feb 1 – Apr 30, 2027'],
    ['2026-07-01', '2027-06-30', 'Jul 1, 2026 – Jun 30, 2027'],
])('%s to %s reads %j', ([from, to, label]) => {
    expect(formatReportPeriod({ from, to })).toBe(label);
});

test('the previous period is the one that contains the day before', () => {
    fc.assert(
        fc.property(units, dates, (unit, date) => {
            const period = getReportPeriod(unit, date);
            expect(getPreviousReportPeriod(period)).toEqual(getReportPeriod(unit, addDays(period.from, -1)));
        }),
    );
});

test('a custom period is compared with as many days before it', () => {
    const previousPeriod = getPreviousReportPeriod({ from: '2027-03-05', to: '2027-03-14' });

    expect(previousPeriod).toEqual({ from: '2027-02-23', to: '2027-03-04' });
});

test.for([
    ['2027-03-08', '2027-02-08'],
    ['2027-03-30', '2027-02-28'],
    ['2027-04-02', '2027-02-28'],
])('on %s, March is compared with February until %s', ([today, to]) => {
    expect(getComparisonPeriod({ from: '2027-03-01', to: '2027-03-31' }, today)).toEqual({ from: '2027-02-01', to });
});

test('the parts of a period contain each of its days once', () => {
    fc.assert(
        fc.property(units, dates, fc.constantFrom('week', 'month'), (unit, date, interval) => {
            const period = getReportPeriod(unit, date);
            expect(splitReportPeriod(period, interval).flatMap(listPeriodDates)).toEqual(listPeriodDates(period));
        }),
    );
});
