import { expect, test } from 'vitest';
import { deriveVendorName } from './vendorName';

test.for([
    ['SQ *HARBOR DELI 0231 NY', 'Harbor Deli'],
    ["POS DEBIT FRANK'S MUSIC #4410", "Frank's Music"],
    ['WAVEFORM*2K4LL09', 'Waveform'],
    ['STUDIO 54 RENTALS', 'Studio 54 Rentals'],
    ['iFix Audio', 'iFix Audio'],
    ['*4410', '*4410'],
])('%j gives the vendor %j', ([description, vendor]) => {
    expect(deriveVendorName(description)).toBe(vendor);
});
