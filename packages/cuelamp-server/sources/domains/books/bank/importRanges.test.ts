import { addMilliseconds, DAY_MS, getDurationMs } from '@cuelamp/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listImportRanges } from './importRanges';

const NOW = '2027-06-07T16:00:00.000Z';
const previousImports = fc.integer({ min: 0, max: 330 * DAY_MS }).map((ageMs) => addMilliseconds(NOW, -ageMs));

test('ranges run without gaps from two weeks before the previous import until after now', () => {
    fc.assert(
        fc.property(previousImports, (completeThrough) => {
            const ranges = listImportRanges(completeThrough, NOW);
            expect(getDurationMs(ranges[0].from, completeThrough)).toBeGreaterThanOrEqual(14 * DAY_MS);
            expect(ranges.slice(1).map(({ from }) => from)).toEqual(ranges.slice(0, -1).map(({ to }) => to));
            expect(getDurationMs(NOW, ranges.at(-1).to)).toBeGreaterThan(0);
        }),
    );
});

test('each range is shorter than 45 days', () => {
    fc.assert(
        fc.property(previousImports, (completeThrough) => {
            for (const { from, to } of listImportRanges(completeThrough, NOW)) {
                expect(getDurationMs(from, to)).toBeLessThan(45 * DAY_MS);
            }
        }),
    );
});

test.for([
    [1, 1],
    [3650, 8],
])('an import after %d days takes %d requests', ([dayCount, requestCount]) => {
    expect(listImportRanges(addMilliseconds(NOW, -dayCount * DAY_MS), NOW)).toHaveLength(requestCount);
});
