import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { dateSchema } from '../fields';
import { deriveId } from '../ids';
import { formatCount } from '../plural';
import { createRecord } from '../records/changes';
import { findRecords } from '../records/reads';
import type { RecordFields } from '../records/recordType';
import { Refusal } from '../refusal';
import { doIntervalsOverlap } from '../schedule/slot';
import { memberType } from '../team/member';
import { isOwnerOrManager } from '../team/permissions';
import { addDays } from '../time/dates';
import { formatDate } from '../time/formatting';
import { addMilliseconds, DAY_MS } from '../time/instants';
import { findLocalInstant, getDayRange, toLocalDate, toLocalTime } from '../time/zones';
import { buildPlannedShiftOverlapFilter, plannedShiftType, type PlannedShift } from './plannedShift';

/** Keeps the wall-clock time. A time that a clock change skips moves forward with the clocks. */
function addLocalWeek(instant: string, timezone: string): string {
    const date = addDays(toLocalDate(instant, timezone), 7);
    return findLocalInstant(date, toLocalTime(instant, timezone), timezone) ?? addMilliseconds(instant, 7 * DAY_MS);
}

/** Copies the seven days before `startDate`. Skips inactive members and copies that would overlap a planned shift. */
export const plannedWeekCopyEdit = defineEdit({
    name: 'plannedShift.copyWeek',
    title: 'Copy last week’s plan',
    method: 'POST',
    path: 'planned-shifts/copy-week',
    input: z.object({ startDate: dateSchema }),
    isAllowed: isOwnerOrManager,
    *decide({ startDate }, { editId, timezone }) {
        const sourceWeek = getDayRange(addDays(startDate, -7), 7, timezone);
        const sourceShifts = yield* findRecords(plannedShiftType, {
            start: { gte: sourceWeek.from, lt: sourceWeek.to },
        });
        if (sourceShifts.length === 0) throw new Refusal('nothing_to_copy', 'Nothing was planned the week before.');

        // A copy that starts on the seventh day can end after the week.
        const { from, to } = getDayRange(startDate, 9, timezone);
        const existingShifts = yield* findRecords(plannedShiftType, buildPlannedShiftOverlapFilter(from, to));
        const inactiveMemberIds = new Set((yield* findRecords(memberType, { active: false })).map(({ id }) => id));

        const copies: RecordFields<PlannedShift>[] = [];
        for (const { id, memberId, start, end } of sourceShifts) {
            if (inactiveMemberIds.has(memberId)) continue;
            const copy = {
                id: deriveId('plannedShift', editId, id),
                memberId,
                start: addLocalWeek(start, timezone),
                end: addLocalWeek(end, timezone),
            };
            const overlapsCopy = (other: RecordFields<PlannedShift>) =>
                other.memberId === memberId && doIntervalsOverlap(other, copy);
            if (copy.start < copy.end && !existingShifts.some(overlapsCopy) && !copies.some(overlapsCopy)) {
                copies.push(copy);
            }
        }
        if (copies.length === 0) throw new Refusal('nothing_to_copy', 'This week already covers last week’s shifts.');
        return {
            changes: copies.map((copy) => createRecord(plannedShiftType, copy)),
            summary: `Copy ${formatCount(copies.length, 'planned shift')} to the week of ${formatDate(startDate, 'monthDay')}`,
        };
    },
});
