import { Refusal } from '@cuelamp/core';
import type { Transaction } from '../../edits/transaction';
import type { ProviderIdentity } from '../../services/singleSignOn/singleSignOnClient';
import { acceptAllInvitations, acceptInvitation } from '../team/invitationAccept';
import type { UserRow } from './tables';
import { findUserByEmail, insertUser, lockUser } from './users';

async function linkIdentity(
    { database }: Transaction,
    { issuer, subject }: ProviderIdentity,
    user: UserRow,
): Promise<void> {
    await database
        .insertInto('singleSignOnIdentities')
        .values({ issuer, subject, userId: user.id })
        .onConflict((conflict) => conflict.doNothing())
        .returning('userId')
        .executeTakeFirstOrThrow(
            () =>
                new Refusal(
                    'already_linked',
                    `${user.email} is linked to another single sign-on account. Use that one, or your password.`,
                ),
        );
}

/** An identity is its issuer and subject. The email links it to a user once, because a provider can reassign an email. */
async function resolveUser(
    transaction: Transaction,
    identity: ProviderIdentity,
): Promise<{ user: UserRow; isNew: boolean }> {
    const link = await transaction.database
        .selectFrom('singleSignOnIdentities')
        .select('userId')
        .where('issuer', '=', identity.issuer)
        .where('subject', '=', identity.subject)
        .executeTakeFirst();
    if (link) return { user: await lockUser(transaction, link.userId), isNew: false };

    const email = identity.verifiedEmail;
    if (!email) {
        throw new Refusal(
            'email_not_verified',
            'Your sign-in service hasn’t verified your email. Verify it there, then try again.',
        );
    }
    const existingUser = await findUserByEmail(transaction.database, email);
    const user = existingUser
        ? await lockUser(transaction, existingUser.id)
        : await insertUser(transaction, { email, name: identity.name ?? 'New team member', passwordHash: null });
    await linkIdentity(transaction, identity, user);
    return { user, isNew: !existingUser };
}

/** Returns the user of `identity`, and the workspace that they joined, if any. Only an invited person gets a new account. */
export async function signInWithIdentity(
    transaction: Transaction,
    identity: ProviderIdentity,
    invitationCode: string | undefined,
    now: string,
): Promise<{ user: UserRow; workspaceId?: string }> {
    const { user, isNew } = await resolveUser(transaction, identity);
    if (invitationCode) return { user, workspaceId: await acceptInvitation(transaction, invitationCode, user, now) };
    if (!isNew) return { user };

    const [workspaceId] = await acceptAllInvitations(transaction, user, now);
    if (!workspaceId)
        throw new Refusal('not_invited', `${user.email} hasn’t been invited. Ask your studio for an invitation.`);
    return { user, workspaceId };
}
