import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePortLabels, portLabelsSchema } from './portLabels';

test.for([
    ['Line 1-24', 'Line 1', 'Line 24'],
    ['Line 1–24', 'Line 1', 'Line 24'],
    ['Line 1—24', 'Line 1', 'Line 24'],
    ['Line 1\u221224', 'Line 1', 'Line 24'],
    ['Line 1--24', 'Line 1', 'Line 24'],
    ['line 01 - 24', 'line 01', 'line 24'],
    ['  Line\u00a01  -24 ,', 'Line 1', 'Line 24'],
    ['Line 1 to 24', 'Line 1', 'Line 24'],
    ['LINE 1 THRU 24', 'LINE 1', 'LINE 24'],
    ['Line 1..24', 'Line 1', 'Line 24'],
    ['Line 1…24', 'Line 1', 'Line 24'],
    ['Line 1 - line 24', 'Line 1', 'Line 24'],
    ['A1-A24', 'A1', 'A24'],
    ['25-48', '25', '48'],
    ['1-12,101-112', '1', '112'],
    ['Tape 1-24 return', 'Tape 1 return', 'Tape 24 return'],
    ['Bay 2 top 1-24', 'Bay 2 top 1', 'Bay 2 top 24'],
    ['Bay 2 - Line 1-24', 'Bay 2 - Line 1', 'Bay 2 - Line 24'],
])('"%s" makes 24 ports', ([text, firstLabel, lastLabel]) => {
    const labels = parsePortLabels(text);

    expect([labels.length, labels[0], labels.at(-1)]).toEqual([24, firstLabel, lastLabel]);
});

test.for(['Hi-Z', 'AES 1/2', '2-track', 'Mic 1 - U87', 'Snare 1 top 57', 'Mix L-R'])('"%s" is one port', (text) => {
    expect(parsePortLabels(text)).toEqual([text]);
});

test('commas, semicolons, tabs and line breaks separate entries', () => {
    expect(parsePortLabels('Aux 1-2,L; R\tCue\r\nSub')).toEqual(['Aux 1', 'Aux 2', 'L', 'R', 'Cue', 'Sub']);
});

test.for(['1-1024', '1-1,024'])('"%s" fills a device', (text) => {
    expect(parsePortLabels(text)).toHaveLength(1024);
});

test.for([
    ['Line 24-1', '“Line 24-1” runs backwards'],
    ['Line 1-1025', 'at most 1,024 ports'],
    ['Line 1-99999999999999999999999', 'at most 1,024 ports'],
    ['A 1-600, B 1-600', 'at most 1,024 ports'],
    ['Mic 1-8 Line 1-8', 'Put a comma between them'],
    ['Line 1-8, line 8', '“line 8” is listed twice'],
])('"%s" is refused with "%s"', ([text, expectedMessage]) => {
    expect(() => parsePortLabels(text)).toThrow(expectedMessage);
});

test('any ascending range yields each of its numbers in order', () => {
    const space = fc.constantFrom('', ' ', '  ', '\u00a0');
    const range = fc.record({
        first: fc.nat(5000),
        count: fc.integer({ min: 1, max: 100 }),
        before: space,
        after: space,
    });
    fc.assert(
        fc.property(range, fc.constantFrom('-', '–', '—', 'to'), ({ first, count, before, after }, dash) => {
            const labels = parsePortLabels(`Ch ${first}${before}${dash}${after}${first + count - 1}`);

            expect(labels).toEqual(Array.from({ length: count }, (_, index) => `Ch ${first + index}`));
        }),
    );
});

test('any text yields labels or a message, never an exception', () => {
    const unit = fc.constantFrom(...'019 -–,.toA(', '99999999999');
    fc.assert(
        fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
            const { data, error } = portLabelsSchema.safeParse(text);

            expect(data ?? error.issues[0].message).toBeDefined();
        }),
    );
});

test('a name above the length limit is refused', () => {
    expect(() => parsePortLabels('x'.repeat(201))).toThrow('at most 200 characters');
});
