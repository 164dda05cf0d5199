import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkSlotDraft, setDraftEnd, setDraftStart, shiftDraftByDays } from './slotDraft';

const TIMEZONE = 'America/New_York';

function createDraft(date, startTime, endTime, endDate = date) {
    return { roomId: 'A', start: { date, time: startTime }, end: { date: endDate, time: endTime } };
}

test('moving 13 March 14:00 to 14 March keeps the wall-clock times across the clock change', () => {
    const moved = setDraftStart(createDraft('2027-03-13', '14:00', '16:00'), { date: '2027-03-14', time: '14:00' });

    expect(checkSlotDraft(moved, TIMEZONE).slot).toMatchObject({
        start: '2027-03-14T18:00:00.000Z',
        end: '2027-03-14T20:00:00.000Z',
    });
});

test('a weekly copy keeps its hour across a clock change', () => {
    const copy = shiftDraftByDays(createDraft('2027-11-02', '19:00', '21:00'), 7);

    expect(checkSlotDraft(copy, TIMEZONE).slot.start).toBe('2027-11-10T00:00:00.000Z');
});

test('a time that the clock change skips is refused on its field', () => {
    const { refusal } = checkSlotDraft(createDraft('2027-03-14', '00:30', '02:30'), TIMEZONE);

    expect(refusal).toMatchObject({ code: 'nonexistent_time', field: 'end' });
});

test('a repeated time means its first occurrence', () => {
    expect(checkSlotDraft(createDraft('2027-11-07', '01:30', '04:00'), TIMEZONE).slot.start).toBe(
        '2027-11-07T05:30:00.000Z',
    );
});

test('an end time before the start time is refused rather than read as overnight', () => {
    const draft = setDraftEnd(createDraft('2027-06-07', '14:00', '16:00'), { date: '2027-06-07', time: '13:00' });

    expect(checkSlotDraft(draft, TIMEZONE).refusal).toMatchObject({
        message: 'The end must come after the start.',
        field: 'end',
    });
});

test('a later start carries the end past midnight', () => {
    const draft = setDraftStart(createDraft('2027-06-07', '14:00', '17:00'), { date: '2027-06-07', time: '22:00' });

    expect(draft.end).toEqual({ date: '2027-06-08', time: '01:00' });
});

test('an overnight draft returns to one date when its end time follows its start time', () => {
    const draft = setDraftEnd(createDraft('2027-06-07', '22:00', '01:00', '2027-06-08'), {
        date: '2027-06-08',
        time: '23:30',
    });

    expect(draft.end).toEqual({ date: '2027-06-07', time: '23:30' });
});

test('a draft of several days keeps its end date when the end time changes', () => {
    const draft = setDraftEnd(createDraft('2027-06-07', '10:00', '18:00', '2027-06-09'), {
        date: '2027-06-09',
        time: '20:00',
    });

    expect(draft.end).toEqual({ date: '2027-06-09', time: '20:00' });
});

test('any sequence of partly typed values yields a whole-minute slot or a refusal on a field', () => {
    const changeArbitrary = fc.record({
        setValue: fc.constantFrom(setDraftStart, setDraftEnd),
        date: fc.constantFrom('', '0002-03-14', '0202-03-14', '2027-03-13', '2027-03-14', '2027-11-07', '9999-12-31'),
        time: fc.constantFrom('', '00:00', '01:30', '02:30', '14:00', '23:59'),
    });
    fc.assert(
        fc.property(fc.array(changeArbitrary), (changes) => {
            let draft = createDraft('2027-03-13', '14:00', '16:00');
            for (const { setValue, date, time } of changes) draft = setValue(draft, { date, time });
            const { slot, refusal } = checkSlotDraft(draft, TIMEZONE);

            if (slot) expect(`${slot.start} ${slot.end}`).toMatch(/:00\.000Z .*:00\.000Z$/);
            else expect(refusal.field).toMatch(/^(start|end)/);
        }),
    );
});
