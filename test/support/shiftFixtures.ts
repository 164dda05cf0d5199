import { randomUUID } from 'node:crypto';
import { shiftClockInEdit, shiftClockOutEdit } from '@cuelamp/core';
import type { TestServer } from './testServer';
import { createTestStudio, type TestMember, type TestStudio } from './testStudio';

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

/** Returns the instant of a studio wall-clock `time` on Monday, 7 June 2027. */
export function toMondayInstant(time: string): string {
    return new Date(`2027-06-07T${time}-04:00`).toISOString();
}

/** Freezes the server's clock at `time` on that Monday and creates a studio. */
export function createStudioAtMonday(server: TestServer, time: string): Promise<TestStudio> {
    server.clock.setNow(toMondayInstant(time));
    return createTestStudio(server);
}
