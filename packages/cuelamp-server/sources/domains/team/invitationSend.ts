import {
    AUTH_SCREEN_PATHS,
    getRecord,
    INVITATION_LIFETIME_DAYS,
    memberType,
    ROLE_LABELS,
    workspaceProfileType,
    type Invitation,
} from '@cuelamp/core';
import type { Transaction } from '../../edits/transaction';
import { enqueueJob } from '../../jobs/job';
import { generateSecret, hashSecret } from '../../security/secrets';
import { renderMail } from '../../services/mail/mailRender';
import { mailSendJob } from '../../services/mail/mailSendJob';
import { readWorkspace } from '../../storage/recordRead';

/** Gives the invitation a new code, which invalidates any earlier one, and enqueues its mail. */
export async function sendInvitation(
    transaction: Transaction,
    workspaceId: string,
    invitation: Pick<Invitation, 'id' | 'email' | 'role' | 'invitedBy'>,
): Promise<void> {
    const { database, settings } = transaction;
    const code = generateSecret();
    await database
        .updateTable('invitations')
        .set({ codeHash: hashSecret(code) })
        .where('workspaceId', '=', workspaceId)
        .where('id', '=', invitation.id)
        .execute();

    const { name } = await readWorkspace(database, workspaceId, getRecord(workspaceProfileType, workspaceId));
    const inviter =
        invitation.invitedBy &&
        (await readWorkspace(database, workspaceId, getRecord(memberType, invitation.invitedBy)));
    await enqueueJob(transaction, mailSendJob, {
        to: invitation.email,
        subject: `Join ${name} on Cuelamp`,
        ...renderMail({
            heading: `Join ${name}`,
            paragraphs: [
                `${inviter ? `${inviter.displayName} invited you` : 'You’re invited'} to ${name}, with the role ${ROLE_LABELS[invitation.role]}.`,
                'Cuelamp is where the team clocks in and finds the schedule, the patch and the prep lists.',
            ],
            action: {
                label: 'Accept invitation',
                url: `${settings.PUBLIC_URL}/${AUTH_SCREEN_PATHS.join}?code=${code}`,
            },
            footnote: `The link works once and lasts ${INVITATION_LIFETIME_DAYS} days. Open it on your phone to continue in the app.`,
        }),
    });
}
