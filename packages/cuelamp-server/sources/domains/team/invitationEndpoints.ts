import {
    getRecord,
    invitationAcceptEndpoint,
    invitationPreviewEndpoint,
    newAccountSchema,
    parseInput,
    workspaceJoinEndpoint,
    workspaceProfileType,
    type User,
} from '@cuelamp/core';
import { respondWithToken } from '../../api/credentials';
import type { Router } from '../../api/router';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../edits/transaction';
import { readWorkspace } from '../../storage/recordRead';
import { createPasswordCheck } from '../auth/passwordCheck';
import { hashPassword } from '../auth/passwords';
import { findUserByEmail, insertUser, lockUser } from '../auth/users';
import { acceptInvitation, getValidInvitation } from './invitationAccept';

export function registerInvitationEndpoints(router: Router, context: ServerContext): void {
    const { database } = context;
    const { clock } = context.services;
    const runWithPassword = createPasswordCheck(context);

    router.addPublicEndpoint(invitationPreviewEndpoint, async ({ code }) => {
        const { workspaceId, email, role } = await getValidInvitation(database, code, clock.getNow());
        const profile = await readWorkspace(database, workspaceId, getRecord(workspaceProfileType, workspaceId));
        return {
            workspaceName: profile.name,
            email,
            role,
            hasAccount: Boolean(await findUserByEmail(database, email)),
        };
    });

    router.addPublicEndpoint(invitationAcceptEndpoint, async (input, { request, reply }) => {
        async function joinAndSignIn(transaction: Transaction, user: User) {
            const workspaceId = await acceptInvitation(transaction, input.code, user, clock.getNow());
            return { ...(await respondWithToken(context, transaction, reply, user, input)), workspaceId };
        }

        const { email } = await getValidInvitation(database, input.code, clock.getNow());
        if (await findUserByEmail(database, email)) {
            const failureMessage = 'That isn’t the password of your existing account.';
            return runWithPassword(
                { email, password: input.password, ipAddress: request.ip, failureMessage },
                joinAndSignIn,
            );
        }
        const { name, password } = parseInput(newAccountSchema, input);
        const passwordHash = await hashPassword(password);
        return runTransaction(context, async (transaction) =>
            joinAndSignIn(transaction, await insertUser(transaction, { email, name, passwordHash })),
        );
    });

    router.addUserEndpoint(workspaceJoinEndpoint, ({ code }, { identity }) =>
        runTransaction(context, async (transaction) => {
            const user = await lockUser(transaction, identity.userId);
            return { workspaceId: await acceptInvitation(transaction, code, user, clock.getNow()) };
        }),
    );
}
