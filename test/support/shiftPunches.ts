import { randomUUID } from 'node:crypto';
import { shiftClockInEdit, shiftClockOutEdit } from '@cuelamp/core';
import type { TestMember, TestStudio } from './testStudio';

/** Punches a shift as if each tap had reached the server at once. Without `clockOut` it stays open. Returns its id. */
export async function punchShift(
    studio: TestStudio,
    member: TestMember,
    clockIn: string,
    clockOut?: string,
): Promise<string> {
    const punch = { id: randomUUID(), source: 'app' } as const;
    await studio.runEdit(member, shiftClockInEdit, punch, new Date(clockIn).toISOString());
    if (clockOut) await studio.runEdit(member, shiftClockOutEdit, punch, new Date(clockOut).toISOString());
    return punch.id;
}
