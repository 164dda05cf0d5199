import {
    accountEndpoint,
    addMinutes,
    buildRequest,
    invitationAcceptEndpoint,
    passwordChangeEndpoint,
    passwordResetEndpoint,
    passwordResetRequestEndpoint,
} from '@cuelamp/core';
import { hashPassword } from '@cuelamp/server/domains/auth/passwords';
import { generateSecret } from '@cuelamp/server/security/secrets';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';
import { countRaceStatuses, test } from '../support/apiTest';
import { dumpDatabase } from '../support/databaseDump';
import { createUniqueEmail, invitePerson, requestResetCode } from '../support/mailedCodes';
import { waitForMail, waitUntil } from '../support/polling';
import { signIn } from '../support/signInRequests';

const NEW_PASSWORD = 'tape is rolling';
const INVALID_CODE_REFUSAL = { status: 409, message: 'This link has expired or was already used. Ask for a new one.' };

function resetPassword(studio, code, password = NEW_PASSWORD) {
    return studio.anonymous.callEndpoint(passwordResetEndpoint, { code, password });
}

function changePassword(member, password = TEST_PASSWORD) {
    return member.callEndpoint(passwordChangeEndpoint, { password, newPassword: NEW_PASSWORD });
}

describe('reset', () => {
    test('the mailed code replaces the password', async ({ server, studio }) => {
        await resetPassword(studio, await requestResetCode(server, studio.engineer));

        await expect(signIn(server, studio.engineer, { password: NEW_PASSWORD })).resolves.toHaveProperty('token');
        await expect(signIn(server, studio.engineer)).rejects.toMatchObject({ status: 401 });
    });

    test('it ends the earlier tokens and their sockets', async ({ server, studio }) => {
        const { revocations } = await studio.engineer.openSocket();

        await resetPassword(studio, await requestResetCode(server, studio.engineer));

        expect(await waitUntil(() => revocations[0])).toMatchObject({ code: 'sign_in_required' });
        await expect(studio.engineer.callEndpoint(accountEndpoint, {})).rejects.toMatchObject({ status: 401 });
    });

    test('a code works once, also for racing requests', async ({ server, studio }) => {
        const code = await requestResetCode(server, studio.engineer);

        expect(await countRaceStatuses(5, () => resetPassword(studio, code))).toEqual({ 200: 1, 409: 4 });
    });

    test('a code expires after 60 minutes', async ({ server, studio }) => {
        const code = await requestResetCode(server, studio.engineer);
        server.clock.setNow(addMinutes(server.clock.getNow(), 60));

        await expect(resetPassword(studio, code)).rejects.toMatchObject(INVALID_CODE_REFUSAL);
    });

    test('a guessed code is refused', async ({ server, studio }) => {
        await requestResetCode(server, studio.engineer);

        await expect(resetPassword(studio, generateSecret())).rejects.toMatchObject(INVALID_CODE_REFUSAL);
    });

    test('a password that is too short does not use up the code', async ({ server, studio }) => {
        const code = await requestResetCode(server, studio.engineer);

        await expect(resetPassword(studio, code, 'short')).rejects.toMatchObject({ status: 400, field: 'password' });
        await expect(resetPassword(studio, code)).resolves.toHaveProperty('token');
    });

    test('known and unknown emails get the same responses and the same limit', async ({ studio }) => {
        for (const email of [studio.engineer.email, createUniqueEmail()]) {
            const statuses = await countRaceStatuses(6, () =>
                studio.anonymous.callEndpoint(passwordResetRequestEndpoint, { email }),
            );

            expect(statuses).toEqual({ 200: 5, 429: 1 });
        }
    });

    test('one address can request at most 100 resets', async ({ studio }) => {
        const requestReset = () =>
            studio.anonymous.sendRequest(buildRequest(passwordResetRequestEndpoint, { email: createUniqueEmail() }), {
                'x-forwarded-for': '198.51.100.1',
            });

        const responses = await Promise.all(Array.from({ length: 101 }, requestReset));

        expect(responses.filter(({ ok }) => !ok).map(({ status }) => status)).toEqual([429]);
    });
});

describe('change', () => {
    test('it needs the current password', async ({ studio }) => {
        await expect(changePassword(studio.engineer, 'not the password')).rejects.toMatchObject({
            field: 'password',
            message: 'That isn’t your current password.',
        });
    });

    test('it ends every token except the one that made the change', async ({ server, studio }) => {
        const otherDevice = await signIn(server, studio.engineer);

        await changePassword(studio.engineer);

        await expect(otherDevice.callEndpoint(accountEndpoint, {})).rejects.toMatchObject({ status: 401 });
        await expect(studio.engineer.callEndpoint(accountEndpoint, {})).resolves.toHaveProperty('email');
    });

    test('it ends unused reset codes', async ({ server, studio }) => {
        const code = await requestResetCode(server, studio.engineer);

        await changePassword(studio.engineer);

        await expect(resetPassword(studio, code)).rejects.toMatchObject(INVALID_CODE_REFUSAL);
    });

    test('it notifies the user by mail', async ({ server, studio }) => {
        await changePassword(studio.engineer);

        expect((await waitForMail(server, studio.engineer.email)).subject).toBe('Your Cuelamp password was changed');
    });

    test('a sign-in that verified the old password gets no token once the change commits', async ({
        server,
        studio,
    }) => {
        const { database } = server.context;
        const change = await database.startTransaction().execute();
        await change
            .updateTable('users')
            .set({ passwordHash: await hashPassword(NEW_PASSWORD) })
            .where('id', '=', studio.engineer.userId)
            .execute();
        const statuses = countRaceStatuses(1, () => signIn(server, studio.engineer));
        const blockedQueries = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
        await waitUntil(async () => (await blockedQueries.execute(database)).rows.length > 0);

        await change.commit().execute();

        expect(await statuses).toEqual({ 401: 1 });
    });
});

test('no password, token or code appears in the log or in the database', async ({ server, studio }) => {
    server.context.logger.level = 'debug';
    const openInvitation = await invitePerson(server, studio.owner);
    const acceptedInvitation = await invitePerson(server, studio.owner);
    const joined = await studio.anonymous.callEndpoint(invitationAcceptEndpoint, {
        code: acceptedInvitation.code,
        name: 'Priya Raman',
        password: NEW_PASSWORD,
    });
    const resetCode = await requestResetCode(server, studio.engineer);
    const { token } = await signIn(server, studio.engineer);
    await fetch(`${server.url}/reset-password?code=${resetCode}`);

    const databaseText = await dumpDatabase(server);

    expect(databaseText).toContain(openInvitation.email);
    expect(server.logLines.join()).toContain('mail_send');
    const storedText = databaseText + server.logLines.join();
    const secrets = [
        TEST_PASSWORD,
        NEW_PASSWORD,
        token,
        joined.token,
        resetCode,
        openInvitation.code,
        acceptedInvitation.code,
    ];
    expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
});
