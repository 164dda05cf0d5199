import { findRecords, getRecord, type Reading } from '../records/reads';
import type { RecordFields } from '../records/recordType';
import { Refusal } from '../refusal';
import { assertEndAfterStart } from '../schedule/slot';
import { memberType } from '../team/member';
import { getDurationMs, HOUR_MS } from '../time/instants';
import { buildPlannedShiftOverlapFilter, plannedShiftType, type PlannedShift } from './plannedShift';
import { describeShiftPeriod } from './shiftDescribe';

const MAX_PLANNED_SHIFT_HOURS = 24;

/** Throws a `Refusal` unless the planned shift has a valid length, an active member and no overlap. */
export function* validatePlannedShift(
    { id, memberId, start, end }: RecordFields<PlannedShift>,
    timezone: string,
): Reading<void> {
    assertEndAfterStart({ start, end });
    if (getDurationMs(start, end) > MAX_PLANNED_SHIFT_HOURS * HOUR_MS) {
        throw new Refusal('shift_too_long', `A planned shift can be at most ${MAX_PLANNED_SHIFT_HOURS} hours.`, {
            field: 'end',
        });
    }
    const member = yield* getRecord(memberType, memberId);
    if (!member.active) {
        throw new Refusal('member_inactive', `${member.displayName} is no longer on the team.`, { field: 'memberId' });
    }
    const [overlap] = yield* findRecords(plannedShiftType, {
        ...buildPlannedShiftOverlapFilter(start, end),
        memberId,
        id: { not: id },
    });
    if (overlap) {
        const period = describeShiftPeriod(overlap.start, overlap.end, timezone);
        throw new Refusal('planned_shift_overlap', `${member.displayName} is already planned for ${period}.`);
    }
}
