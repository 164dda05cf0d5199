import { randomUUID } from 'node:crypto';
import { addMinutes, shiftClockInEdit } from '@cuelamp/core';
import type { SampleStudio } from './team';

export async function loadSampleShifts({ staff, now, runEdit }: SampleStudio): Promise<void> {
    await runEdit(staff.frontdesk, shiftClockInEdit, { id: randomUUID(), source: 'web' }, addMinutes(now, -290));
    await runEdit(staff.secondEngineer, shiftClockInEdit, { id: randomUUID(), source: 'app' }, addMinutes(now, -252));
}
