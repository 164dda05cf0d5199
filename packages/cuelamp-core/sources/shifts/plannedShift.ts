import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';
import { defineList } from '../records/list';
import type { Filter } from '../records/query';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { isOwnerOrManager } from '../team/permissions';
import { addMilliseconds, DAY_MS } from '../time/instants';

/** Exceeds the longest planned shift, including one that was copied across a clock change. */
const OVERLAP_LOOKBACK_MS = 2 * DAY_MS;

const plannedShiftSchema = baseRecordSchema.extend({ memberId: idSchema, start: instantSchema, end: instantSchema });
export type PlannedShift = z.infer<typeof plannedShiftSchema>;

export const plannedShiftType = defineRecordType({
    collection: 'planned-shifts',
    label: 'planned shift',
    schema: plannedShiftSchema,
    getReadFilter: ({ actor }) => (isOwnerOrManager(actor) ? {} : { memberId: actor.memberId }),
});

/** Selects planned shifts that overlap [from, to). The lower bound on `start` limits the index scan. */
export function buildPlannedShiftOverlapFilter(from: string | undefined, to: string | undefined): Filter<PlannedShift> {
    return { start: { gte: from && addMilliseconds(from, -OVERLAP_LOOKBACK_MS), lt: to }, end: { gt: from } };
}

export const plannedShiftList = defineList({
    recordType: plannedShiftType,
    params: z.object({ memberId: idSchema, from: instantSchema, to: instantSchema }).partial(),
    buildQuery: ({ memberId, from, to }) => ({
        where: { ...buildPlannedShiftOverlapFilter(from, to), memberId },
        orderBy: { field: 'start', direction: 'asc' },
    }),
});
