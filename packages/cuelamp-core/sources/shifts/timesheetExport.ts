import { z } from 'zod';
import { defineDownload } from '../api/endpoint';
import { dateSchema } from '../fields';
import { isOwnerOrManager } from '../team/permissions';

/** `from` and `to` are studio dates, both included. "shifts" has one row per shift and "totals" one per member. */
export const timesheetExportDownload = defineDownload({
    title: 'Export timesheets as CSV',
    path: 'timesheets/export',
    input: z
        .object({ from: dateSchema, to: dateSchema, layout: z.enum(['shifts', 'totals']).default('shifts') })
        .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day can’t be before the first.' }),
    isAllowed: isOwnerOrManager,
});
export type TimesheetExportInput = z.output<typeof timesheetExportDownload.input>;

export function getTimesheetFileName({ from, to, layout }: TimesheetExportInput): string {
    return `timesheet-${layout}-${from}-to-${to}.csv`;
}
