import { setTimeout as sleep } from 'node:timers/promises';
import type { ReceivedMail } from '../../dev/standIns/mailInbox';
import type { TestServer } from './testServer';

const POLL_INTERVAL_MS = 10;

/** Polls until `getValue` returns a truthy value, and returns it. */
export async function waitUntil<Value>(
    getValue: () => Value | Promise<Value>,
    timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
    const deadline = performance.now() + timeoutMs;
    while (performance.now() < deadline) {
        const value = await getValue();
        if (value) return value;
        await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`Condition not met within ${timeoutMs} ms: ${getValue}`);
}

export function waitForMail({ standIns }: Pick<TestServer, 'standIns'>, recipient: string): Promise<ReceivedMail> {
    return waitUntil(() => standIns.mail.messages.findLast(({ recipients }) => recipients.includes(recipient)));
}
