import { getRecord, INVITATION_LIFETIME_DAYS, ROLE_LABELS, workspaceProfileType, type Invitation } from '@cuelamp/core';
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
    invitation: Pick<Invitation, 'id' | 'email' | 'role'>,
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
    await enqueueJob(transaction, mailSendJob, {
        to: invitation.email,
        subject: `Join ${name} on Cuelamp`,
        ...renderMail({
            heading: `Join ${name}`,
            paragraphs: [`You’re invited to ${name} on Cuelamp, with the role ${ROLE_LABELS[invitation.role]}.`],
            action: { label: 'Accept invitation', url: `${settings.PUBLIC_URL}/join?code=${code}` },
            footnote: `The link works once and lasts ${INVITATION_LIFETIME_DAYS} days.`,
        }),
    });
}
