import {
    PASSWORD_RESET_LIFETIME_MINUTES,
    passwordChangeEndpoint,
    passwordResetEndpoint,
    passwordResetRequestEndpoint,
    Refusal,
    signInEndpoint,
} from '@cuelamp/core';
import { respondWithToken } from '../../api/credentials';
import type { Router } from '../../api/router';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../edits/transaction';
import { enqueueJob } from '../../jobs/job';
import { createPasswordCheck } from './passwordCheck';
import { passwordResetCodes, passwordResetSendJob } from './passwordResetSendJob';
import { setPassword } from './passwordSet';
import { createThrottle } from './throttle';
import { getUser, lockUser } from './users';

export function registerPasswordEndpoints(router: Router, context: ServerContext): void {
    const { database, live } = context;
    const runWithPassword = createPasswordCheck(context);
    // Every link of a window stays valid, so a stranger who uses up the limit cannot block a reset.
    const resetEmailThrottle = createThrottle(database, {
        name: 'password-reset-email',
        maxAttempts: 5,
        windowSeconds: PASSWORD_RESET_LIFETIME_MINUTES * 60,
    });
    // Keeps one client from filling the job queue with requests for different emails.
    const resetAddressThrottle = createThrottle(database, {
        name: 'password-reset-address',
        maxAttempts: 100,
        windowSeconds: 15 * 60,
    });

    router.addPublicEndpoint(signInEndpoint, ({ email, password, ...tokenRequest }, { request, reply }) => {
        const attempt = {
            email,
            password,
            ipAddress: request.ip,
            failureMessage: 'That email and password don’t match.',
        };
        return runWithPassword(attempt, (transaction, user) =>
            respondWithToken(context, transaction, reply, user, tokenRequest),
        );
    });

    router.addPublicEndpoint(passwordResetRequestEndpoint, async ({ email }, { request }) => {
        await resetAddressThrottle.countAttempt(request.ip);
        await resetEmailThrottle.countAttempt(email);
        await enqueueJob(context, passwordResetSendJob, { email });
        return {};
    });

    router.addPublicEndpoint(passwordResetEndpoint, async ({ code, password, ...tokenRequest }, { reply }) => {
        const reset = await passwordResetCodes.redeemCode(context, code);
        if (!reset)
            throw new Refusal('invalid_reset_code', 'This link has expired or was already used. Ask for a new one.');
        const { deletedTokenIds, signInResult } = await runTransaction(context, async (transaction) => {
            const user = await lockUser(transaction, reset.userId);
            return {
                deletedTokenIds: await setPassword(transaction, user, password),
                signInResult: await respondWithToken(context, transaction, reply, user, tokenRequest),
            };
        });
        live.revokeTokens(deletedTokenIds);
        return signInResult;
    });

    router.addUserEndpoint(passwordChangeEndpoint, async ({ password, newPassword }, { identity, request }) => {
        const { email } = await getUser(database, identity.userId);
        const attempt = { email, password, ipAddress: request.ip, failureMessage: 'That isn’t your current password.' };
        const deletedTokenIds = await runWithPassword(attempt, (transaction, user) =>
            setPassword(transaction, user, newPassword, identity.tokenId),
        );
        live.revokeTokens(deletedTokenIds);
        return {};
    });
}
