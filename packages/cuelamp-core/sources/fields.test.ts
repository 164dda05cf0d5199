import { expect, test } from 'vitest';
import { instantSchema } from './fields';

test('an instant is normalized to UTC with milliseconds', () => {
    expect(instantSchema.parse('2027-06-07T09:00:00-04:00')).toBe('2027-06-07T13:00:00.000Z');
});

test.for(['1970-01-01T00:00:00+14:00', '2199-12-31T23:00:00-05:00'])(
    '%s is refused, because it is outside the year range in UTC',
    (instant) => {
        expect(instantSchema.safeParse(instant).success).toBe(false);
    },
);
