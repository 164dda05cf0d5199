import { randomUUID } from 'node:crypto';
import { plannedShiftCreateEdit, resolveLocalTime } from '@cuelamp/core';
import { test as apiTest, createStudioAt } from '../support/apiTest';
import type { TestStudio } from '../support/testStudio';
import { startTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

/** Returns the instant of a studio time on the tests' Monday. */
export function getInstant(time: string, date = '2027-06-07'): string {
    return resolveLocalTime(date, time, 'America/New_York');
}

export async function planEngineerShift(
    studio: TestStudio,
    startTime: string,
    endTime: string,
    date?: string,
): Promise<void> {
    await studio.manager.sendEdit(plannedShiftCreateEdit, {
        memberId: studio.engineer.memberId,
        shifts: [{ id: randomUUID(), start: getInstant(startTime, date), end: getInstant(endTime, date) }],
    });
}

interface PhoneFixtures {
    studio: TestStudio;
    /** Starts a phone that is signed in as the engineer. */
    startPhone(options?: TestPhoneOptions): Promise<TestPhone>;
    phone: TestPhone;
}

/** Each test starts with the clock frozen at 09:00. */
export const test = apiTest.extend<PhoneFixtures>({
    studio: async ({ server }, provide) => provide(await createStudioAt(server, getInstant('09:00'))),
    async startPhone({ server, studio }, provide) {
        const phones: TestPhone[] = [];
        await provide(async (options) => {
            const phone = await startTestPhone(server, studio.engineer, options);
            phones.push(phone);
            return phone;
        });
        await Promise.all(phones.map((phone) => phone.dispose()));
    },
    phone: async ({ startPhone }, provide) => provide(await startPhone()),
});
