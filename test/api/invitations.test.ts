import {
    addMilliseconds,
    DAY_MS,
    invitationAcceptEndpoint,
    invitationCreateEdit,
    invitationList,
    invitationPreviewEndpoint,
    invitationResendEdit,
    invitationWithdrawEdit,
    memberList,
    memberUpdateEdit,
    workspaceJoinEndpoint,
    workspaceUpdateEdit,
} from '@cuelamp/core';
import { generateSecret } from '@cuelamp/server/security/secrets';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';
import { countRaceStatuses, test } from '../support/apiTest';
import { captureMailedCode, createUniqueEmail, invitePerson } from '../support/mailedCodes';
import { waitForMail, waitUntil } from '../support/polling';
import { signIn } from '../support/signInRequests';
import { createTestStudio } from '../support/testStudio';

const INVALID_CODE_REFUSAL = {
    code: 'invalid_invitation',
    message: expect.stringContaining('Ask the studio for a new one'),
};

function acceptInvitation(studio, code, password = 'tape is rolling') {
    return studio.anonymous.callEndpoint(invitationAcceptEndpoint, { code, name: 'Priya Raman', password });
}

describe('a code', () => {
    test('makes a member with the invited role', async ({ server, studio }) => {
        const { code } = await invitePerson(server, studio.manager, 'frontdesk');

        await acceptInvitation(studio, code);

        expect(await studio.owner.listRecords(memberList)).toContainEqual(
            expect.objectContaining({
                displayName: 'Priya Raman',
                role: 'frontdesk',
                permissions: ['schedule.edit', 'money.edit', 'expenses.edit'],
            }),
        );
    });

    test('previews its studio and role, also when the whole link is pasted', async ({ server, studio }) => {
        const { code, email } = await invitePerson(server, studio.manager, 'assistant');

        const preview = await studio.anonymous.callEndpoint(invitationPreviewEndpoint, {
            code: ` ${server.url}/join?code=${code}\n`,
        });

        expect(preview).toEqual({ workspaceName: 'Harbor Lane Studios', email, role: 'assistant', hasAccount: false });
    });

    test('works once, also for racing requests', async ({ server, studio }) => {
        const { code } = await invitePerson(server, studio.manager);

        expect(await countRaceStatuses(4, () => acceptInvitation(studio, code))).toEqual({ 200: 1, 409: 3 });
        await expect(acceptInvitation(studio, code)).rejects.toMatchObject(INVALID_CODE_REFUSAL);
    });

    test('expires after 7 days', async ({ server, studio }) => {
        const { code } = await invitePerson(server, studio.manager);
        server.clock.setNow(addMilliseconds(server.clock.getNow(), 7 * DAY_MS));

        await expect(acceptInvitation(studio, code)).rejects.toMatchObject(INVALID_CODE_REFUSAL);
    });

    test('cannot be guessed', async ({ server, studio }) => {
        await invitePerson(server, studio.manager);

        await expect(acceptInvitation(studio, generateSecret())).rejects.toMatchObject(INVALID_CODE_REFUSAL);
    });

    test('is replaced by resending', async ({ server, studio }) => {
        const { code, email } = await invitePerson(server, studio.manager);
        const [{ id }] = await studio.manager.listRecords(invitationList);

        const newCode = await captureMailedCode(server, email, () =>
            studio.manager.sendEdit(invitationResendEdit, { id }),
        );

        await expect(acceptInvitation(studio, code)).rejects.toMatchObject(INVALID_CODE_REFUSAL);
        await expect(acceptInvitation(studio, newCode)).resolves.toHaveProperty('token');
    });

    test('ends when it is withdrawn', async ({ server, studio }) => {
        const { code } = await invitePerson(server, studio.manager);
        const [{ id }] = await studio.manager.listRecords(invitationList);

        await studio.manager.sendEdit(invitationWithdrawEdit, { id });

        await expect(acceptInvitation(studio, code)).rejects.toMatchObject(INVALID_CODE_REFUSAL);
    });

    test.for([{ active: false }, { role: 'engineer' }])(
        'ends when its inviter is set to %o',
        async (update, { server, studio }) => {
            const { code } = await invitePerson(server, studio.manager);

            await studio.owner.sendEdit(memberUpdateEdit, { id: studio.manager.memberId, ...update });

            await expect(acceptInvitation(studio, code)).rejects.toMatchObject(INVALID_CODE_REFUSAL);
        },
    );

    test('does not undo a later deactivation of its recipient', async ({ server, studio }) => {
        const setActive = (active) => studio.owner.sendEdit(memberUpdateEdit, { id: studio.engineer.memberId, active });
        await setActive(false);
        const { code } = await invitePerson(server, studio.owner, 'engineer', studio.engineer.email);
        await setActive(true);

        await setActive(false);

        await expect(acceptInvitation(studio, code, TEST_PASSWORD)).rejects.toMatchObject(INVALID_CODE_REFUSAL);
    });
});

describe('an invited person who has an account', () => {
    async function inviteToOtherStudio(server, { email }) {
        const { owner, workspaceId } = await createTestStudio(server, 'Attic Sound');
        return { workspaceId, ...(await invitePerson(server, owner, 'engineer', email)) };
    }

    test('accepts with its password', async ({ server, studio }) => {
        const { code, workspaceId } = await inviteToOtherStudio(server, studio.engineer);

        expect(await acceptInvitation(studio, code, TEST_PASSWORD)).toMatchObject({
            workspaceId,
            user: { id: studio.engineer.userId, name: 'Mara Quill' },
        });
    });

    test('keeps that password when another is sent with the code', async ({ server, studio }) => {
        const { code } = await inviteToOtherStudio(server, studio.engineer);

        await expect(acceptInvitation(studio, code, 'another password')).rejects.toMatchObject({ status: 401 });
        await expect(signIn(server, studio.engineer)).resolves.toHaveProperty('token');
    });

    test('shares the limit on guesses with sign-in', async ({ server, studio }) => {
        const { code } = await inviteToOtherStudio(server, studio.engineer);
        await countRaceStatuses(6, () =>
            signIn(server, studio.engineer, { password: 'a guess', ipAddress: '127.0.0.1' }),
        );

        expect(await countRaceStatuses(6, () => acceptInvitation(studio, code, 'a guess'))).toEqual({ 401: 4, 429: 2 });
    });

    test('is the only signed-in user who can accept', async ({ server, studio }) => {
        const { code, workspaceId } = await inviteToOtherStudio(server, studio.engineer);

        await expect(studio.assistant.callEndpoint(workspaceJoinEndpoint, { code })).rejects.toMatchObject({
            code: 'wrong_account',
        });
        expect(await studio.engineer.callEndpoint(workspaceJoinEndpoint, { code })).toEqual({ workspaceId });
    });
});

test('a new account needs a password of 8 characters', async ({ server, studio }) => {
    const { code } = await invitePerson(server, studio.manager);

    await expect(acceptInvitation(studio, code, 'short')).rejects.toMatchObject({ status: 400, field: 'password' });
});

test('an active member cannot be invited', async ({ studio }) => {
    const invitation = studio.owner.sendEdit(invitationCreateEdit, { email: studio.engineer.email, role: 'manager' });

    await expect(invitation).rejects.toMatchObject({ field: 'email', message: 'Mara Quill is already on the team.' });
    expect(await studio.owner.listRecords(invitationList)).toEqual([]);
});

describe('the mail', () => {
    test('keeps markup in a studio name as text', async ({ server, studio }) => {
        await studio.owner.sendEdit(workspaceUpdateEdit, { id: studio.workspaceId, name: '<b>Loud</b> & Clear' });
        const { email } = await invitePerson(server, studio.manager);

        const { text, html } = await waitForMail(server, email);

        expect(text).toContain('Noor Haddad invited you to <b>Loud</b> & Clear');
        expect(html).toContain('Noor Haddad invited you to &lt;b&gt;Loud&lt;/b&gt; &amp; Clear');
    });

    test('is retried after the SMTP server refused it', async ({ server, studio }) => {
        const { database } = server.context;
        const email = createUniqueEmail();
        server.standIns.mail.faults.isRefusing = true;
        await studio.manager.sendEdit(invitationCreateEdit, { email, role: 'engineer' });
        const failedJobs = sql`select id from graphile_worker.jobs where last_error is not null and locked_at is null`;
        await waitUntil(async () => (await failedJobs.execute(database)).rows.length > 0);

        server.standIns.mail.faults.isRefusing = false;
        await sql`select graphile_worker.reschedule_jobs(array(${failedJobs}), run_at => now())`.execute(database);

        expect((await waitForMail(server, email)).subject).toBe('Join Harbor Lane Studios on Cuelamp');
    });
});
