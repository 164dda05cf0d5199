import { randomUUID } from 'node:crypto';
import { invitationCreateEdit, passwordResetRequestEndpoint, type Role } from '@cuelamp/core';
import { waitUntil } from './polling';
import type { TestClient } from './testClient';
import type { TestServer } from './testServer';

type MailSource = Pick<TestServer, 'standIns'>;

export function createUniqueEmail(): string {
    return `person-${randomUUID().slice(0, 8)}@studio.test`;
}

/** Waits for a mail to `recipient` with a coded link, at inbox index `startIndex` or later, and returns the code. */
export function waitForMailedCode({ standIns }: MailSource, recipient: string, startIndex = 0): Promise<string> {
    return waitUntil(() =>
        standIns.mail.messages
            .slice(startIndex)
            .filter(({ recipients }) => recipients.includes(recipient))
            .map(({ text }) => /\?code=([\w-]+)/.exec(text ?? '')?.[1])
            .findLast(Boolean),
    );
}

/** Runs `sendMail` and returns the code that it mails to `recipient`. */
export async function captureMailedCode(
    server: MailSource,
    recipient: string,
    sendMail: () => Promise<unknown>,
): Promise<string> {
    const startIndex = server.standIns.mail.messages.length;
    await sendMail();
    return waitForMailedCode(server, recipient, startIndex);
}

export async function invitePerson(
    server: MailSource,
    inviter: TestClient,
    role: Role = 'engineer',
    email = createUniqueEmail(),
) {
    const code = await captureMailedCode(server, email, () => inviter.sendEdit(invitationCreateEdit, { email, role }));
    return { email, code };
}

export function requestResetCode(
    server: MailSource,
    { email, callEndpoint }: TestClient & { email: string },
): Promise<string> {
    return captureMailedCode(server, email, () => callEndpoint(passwordResetRequestEndpoint, { email }));
}
