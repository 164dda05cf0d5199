import {
    findRecord,
    getInvoiceFileName,
    getRecord,
    invoiceType,
    isInvoiceOpen,
    toLocalDate,
    updateInvoiceMailStatus,
    workspaceProfileType,
    type Invoice,
    type InvoiceMail,
} from '@cuelamp/core';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../edits/transaction';
import { defineJob } from '../../jobs/job';
import type { Database } from '../../storage/database';
import { readWorkspace } from '../../storage/recordRead';
import { renderInvoiceMail } from './invoiceMailRender';
import { renderInvoicePdf } from './invoicePdf';

const FIRST_PERMANENT_SMTP_CODE = 500;

interface InvoiceMailPayload {
    workspaceId: string;
    invoiceId: string;
    mailId: string;
}

async function findOwnerEmail(database: Database, workspaceId: string): Promise<string | undefined> {
    const owner = await database
        .selectFrom('members')
        .innerJoin('users', 'users.id', 'members.userId')
        .select('users.email')
        .where('members.workspaceId', '=', workspaceId)
        .where('members.role', '=', 'owner')
        .where('members.active', '=', true)
        .orderBy('users.email')
        .executeTakeFirst();
    return owner?.email;
}

async function deliverMail(
    { database, services }: ServerContext,
    workspaceId: string,
    invoice: Invoice,
    kind: InvoiceMail['kind'],
    recipient: string,
): Promise<void> {
    const studio = await readWorkspace(database, workspaceId, getRecord(workspaceProfileType, workspaceId));
    await services.mailer.sendMail({
        to: recipient,
        replyTo: studio.email ?? (await findOwnerEmail(database, workspaceId)),
        ...renderInvoiceMail(kind, invoice, studio, toLocalDate(services.clock.getNow(), studio.timezone)),
        attachments: [
            {
                filename: getInvoiceFileName(invoice),
                content: await renderInvoicePdf(invoice, studio),
                contentType: 'application/pdf',
            },
        ],
    });
}

function saveMailStatus(
    context: ServerContext,
    { workspaceId, invoiceId, mailId }: InvoiceMailPayload,
    status: InvoiceMail['status'],
): Promise<void> {
    return runTransaction(context, async (transaction) => {
        const workspace = await transaction.lockWorkspace(workspaceId);
        const invoice = await workspace.read(getRecord(invoiceType, invoiceId));
        await workspace.writeDecision('invoice.mailStatus', {
            changes: [updateInvoiceMailStatus(invoice, mailId, status)],
            summary: `Email for invoice ${invoice.number} ${status}`,
        });
    });
}

/** nodemailer reports the SMTP reply code as `responseCode`. */
function isPermanentFailure(error: unknown): boolean {
    return error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= FIRST_PERMANENT_SMTP_CODE;
}

/** Three attempts take about ten seconds, so the sender sees a failure while the invoice is still on screen. */
export const invoiceMailJob = defineJob<InvoiceMailPayload>({
    name: 'invoice_mail_send',
    maxAttempts: 3,
    async run(payload, context, { isLastAttempt }) {
        const { workspaceId, invoiceId, mailId } = payload;
        const invoice = await readWorkspace(context.database, workspaceId, findRecord(invoiceType, invoiceId));
        const mail = invoice?.mails.find(({ id }) => id === mailId);
        if (!invoice || !mail?.recipient || mail.status !== 'sending') return;
        if (!isInvoiceOpen(invoice)) return saveMailStatus(context, payload, 'cancelled');

        try {
            await deliverMail(context, workspaceId, invoice, mail.kind, mail.recipient);
        } catch (error) {
            if (!isLastAttempt && !isPermanentFailure(error)) throw error;
            context.logger.warn({ workspaceId, invoiceId, reason: String(error) }, 'Invoice mail was not delivered');
            return saveMailStatus(context, payload, 'failed');
        }
        await saveMailStatus(context, payload, 'sent');
    },
});
