import type { User } from '@cuelamp/core';
import type { Transaction } from '../../edits/transaction';
import { enqueueJob } from '../../jobs/job';
import { renderMail } from '../../services/mail/mailRender';
import { mailSendJob } from '../../services/mail/mailSendJob';
import { hashPassword } from './passwords';
import { deleteUserTokens } from './tokenDelete';

/** Sets the password, ends the user's reset codes and all tokens but `retainedTokenId`, and returns the ids of those tokens. */
export async function setPassword(
    transaction: Transaction,
    user: User,
    password: string,
    retainedTokenId?: string,
): Promise<string[]> {
    const { database, settings } = transaction;
    const passwordHash = await hashPassword(password);
    await database.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await database.deleteFrom('oneTimeCodes').where('userId', '=', user.id).execute();
    await enqueueJob(transaction, mailSendJob, {
        to: user.email,
        subject: 'Your Cuelamp password was changed',
        ...renderMail({
            heading: 'Your password was changed',
            paragraphs: [`The password for ${user.email} was changed, and your other devices were signed out.`],
            footnote: `If that wasn’t you, open ${settings.PUBLIC_URL}, choose “Forgot password?” and tell your studio’s owner.`,
        }),
    });
    return deleteUserTokens(database, user.id, retainedTokenId);
}
