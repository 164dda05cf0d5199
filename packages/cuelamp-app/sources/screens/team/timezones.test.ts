import { expect, test } from 'vitest';
import { searchTimezones } from './timezones';

test.each([
    ['los', ['America/Los_Angeles']],
    [' new york ', ['America/New_York']],
    ['Lisbon', ['Europe/Lisbon']],
    ['america/boise', ['America/Boise']],
    ['Atlantis', []],
])('searching for %j finds %j', (search, expected) => {
    expect(searchTimezones(search)).toEqual(expected);
});
