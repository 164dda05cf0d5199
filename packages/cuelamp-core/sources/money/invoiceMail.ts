import type { EditContext } from '../edits/edit';
import { deriveId } from '../ids';
import { updateRecord, updateRecordIfLatest, type Change } from '../records/changes';
import { createForbiddenRefusal, Refusal } from '../refusal';
import { clientType, type Client } from '../schedule/client';
import { hasPermission } from '../team/permissions';
import { invoiceType, type Invoice, type InvoiceMail } from './invoice';

const MAX_RETAINED_MAILS = 50;

export const MISSING_EMAIL_CODE = 'client_email_missing';

type MailFields = Pick<Invoice, 'mails' | 'lastReminderAt'>;

interface MailRequest {
    kind: InvoiceMail['kind'];
    invoice: Invoice;
    client: Client;
    /** Saved as the client's address. */
    email: string | undefined;
}

export function isMailSentOrSending({ status }: InvoiceMail): boolean {
    return status === 'sent' || status === 'sending';
}

function buildMailFields(mails: InvoiceMail[]): MailFields {
    const reminders = mails.filter((mail) => mail.kind === 'reminder' && isMailSentOrSending(mail));
    return { mails: mails.slice(-MAX_RETAINED_MAILS), lastReminderAt: reminders.at(-1)?.requestedAt ?? null };
}

/** Any sender may add a missing address. Replacing one needs `schedule.edit`. */
function updateClientEmail(client: Client, email: string, { actor, now }: EditContext): Change[] {
    if (email === client.email) return [];
    if (client.email !== null && !hasPermission(actor, 'schedule.edit')) {
        throw createForbiddenRefusal('This client already has an email address, and your role can’t change it.');
    }
    return [updateRecordIfLatest(clientType, client, { email }, now)];
}

/** Appends a mail with the status "sending", which the server delivers after the edit commits. */
export function requestInvoiceMail(
    { kind, invoice, client, email }: MailRequest,
    context: EditContext,
): { mailFields: MailFields; clientChanges: Change[] } {
    const recipient = email ?? client.email;
    if (!recipient) {
        throw new Refusal(MISSING_EMAIL_CODE, 'This client has no email address yet. Add one to send it.', {
            field: 'email',
        });
    }
    const { actor, editId, now } = context;
    const mail: InvoiceMail = {
        id: deriveId('invoice-mail', actor.memberId, editId),
        kind,
        recipient,
        requestedBy: actor.memberId,
        requestedAt: now,
        status: 'sending',
    };
    return {
        mailFields: buildMailFields([...invoice.mails, mail]),
        clientChanges: updateClientEmail(client, recipient, context),
    };
}

export function updateInvoiceMailStatus(invoice: Invoice, mailId: string, status: InvoiceMail['status']): Change {
    const mails = invoice.mails.map((mail) => (mail.id === mailId ? { ...mail, status } : mail));
    return updateRecord(invoiceType, invoice, buildMailFields(mails));
}
