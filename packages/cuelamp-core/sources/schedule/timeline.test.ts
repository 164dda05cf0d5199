import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/instants';
import { resolveLocalTime, toLocalTime } from '../time/zones';
import { buildTimeline, getDayInterval, layOutTrack, listSessionsOnDate, sumOverlapMs } from './timeline';

const TIMEZONE = 'America/New_York';
const OTHER_DAY_INSTANT = '2027-01-01T12:00:00.000Z';
const getInstant = (date, time) => resolveLocalTime(date, time, TIMEZONE);
const overnightSession = { start: getInstant('2027-06-07', '20:00'), end: getInstant('2027-06-08', '02:00') };

test('an overnight session is on both of its dates', () => {
    const dates = ['2027-06-06', '2027-06-07', '2027-06-08', '2027-06-09'];

    expect(dates.map((date) => listSessionsOnDate([overnightSession], date, TIMEZONE).length)).toEqual([0, 1, 1, 0]);
});

test('a session that ends at midnight is not on the next date', () => {
    const session = { ...overnightSession, end: getInstant('2027-06-08', '00:00') };

    expect(listSessionsOnDate([session], '2027-06-08', TIMEZONE)).toEqual([]);
});

test('booked time counts only the hours within the day', () => {
    expect(sumOverlapMs([overnightSession], getDayInterval('2027-06-08', TIMEZONE))).toBe(2 * HOUR_MS);
});

test('an empty day runs from 09:00 to 23:00', () => {
    expect(buildTimeline('2027-06-07', [], OTHER_DAY_INSTANT, TIMEZONE)).toMatchObject({
        start: getInstant('2027-06-07', '09:00'),
        end: getInstant('2027-06-07', '23:00'),
    });
});

test('the timeline widens to the hour that includes now', () => {
    const timeline = buildTimeline('2027-06-07', [], getInstant('2027-06-07', '06:40'), TIMEZONE);

    expect(timeline.start).toBe(getInstant('2027-06-07', '06:00'));
});

test('the timeline stops at midnight for an overnight session', () => {
    expect(buildTimeline('2027-06-07', [overnightSession], OTHER_DAY_INSTANT, TIMEZONE).end).toBe(
        getInstant('2027-06-08', '00:00'),
    );
});

test('the hour that a clock change skips has no tick', () => {
    const { ticks } = buildTimeline('2027-03-14', [], getInstant('2027-03-14', '00:10'), TIMEZONE);

    expect(ticks.map((tick) => toLocalTime(tick, TIMEZONE))).toEqual(['06:00', '10:00', '14:00', '18:00', '22:00']);
});

test('a bar is clipped to the timeline', () => {
    const timeline = { start: getInstant('2027-06-07', '08:00'), end: getInstant('2027-06-08', '00:00') };

    const { bars } = layOutTrack(timeline, [{ ...overnightSession, status: 'confirmed' }], OTHER_DAY_INSTANT);

    expect(bars).toMatchObject([{ leftPercent: 75, widthPercent: 25 }]);
});
