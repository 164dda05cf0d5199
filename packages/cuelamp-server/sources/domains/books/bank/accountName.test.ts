import { expect, test } from 'vitest';
import { parseAccountName } from './accountName';

test.for([
    ['Checking (4410)', 'Checking', '4410'],
    ['Business Checking ...4410', 'Business Checking', '4410'],
    ['Savings - XXXX9921', 'Savings', '9921'],
    ['Amex1005', 'Amex', '1005'],
    ['Operating 000123456789', 'Operating', '6789'],
    ['4410', 'Account', '4410'],
    ['360 Savings', '360 Savings', ''],
    ['Checking 2', 'Checking 2', ''],
])('%j has the name %j and the mask %j', ([fullName, name, mask]) => {
    expect(parseAccountName(fullName)).toEqual({ name, mask });
});
