import { randomUUID } from 'node:crypto';
import {
    clientType,
    clientUpdateEdit,
    getRecord,
    invoiceRemindEdit,
    invoiceSendEdit,
    invoiceType,
    memberType,
    updateRecord,
    workspaceProfileType,
} from '@cuelamp/core';
import { invoiceMailJob } from '@cuelamp/server/domains/money/invoiceMailJob';
import { runTransaction } from '@cuelamp/server/edits/transaction';
import { enqueueJob } from '@cuelamp/server/jobs/job';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { countRaceStatuses, createStudioAt, test } from '../support/apiTest';
import { readPdfPageTexts } from '../support/pdfText';
import { waitForMail, waitUntil } from '../support/polling';
import { createTestInvoice } from '../support/testInvoice';

/** Waits until no mail of the invoice is being sent, and returns the invoice. */
function waitForDelivery({ fetchInvoice }) {
    return waitUntil(async () => {
        const invoice = await fetchInvoice();
        return invoice.mails.every(({ status }) => status !== 'sending') && invoice;
    });
}

function listMails(server, recipient) {
    return server.standIns.mail.messages.filter(({ recipients }) => recipients.includes(recipient));
}

async function createMoneyOnlyMember(studio) {
    const member = await studio.read(getRecord(memberType, studio.assistant.memberId));
    await studio.writeChanges([updateRecord(memberType, member, { permissions: ['money.edit'] })]);
    return studio.assistant;
}

async function createInvoiceWithoutEmail(studio, options) {
    const invoice = await createTestInvoice(studio, options);
    await studio.owner.sendEdit(clientUpdateEdit, { id: invoice.session.clientId, email: null });
    return invoice;
}

test('sending a draft mails it with its PDF', async ({ server, studio }) => {
    const { id, clientEmail } = await createTestInvoice(studio, { isDraft: true });

    await studio.manager.sendEdit(invoiceSendEdit, { id });

    const { subject, attachments } = await waitForMail(server, clientEmail);
    expect(subject).toBe('Invoice 1001 from Harbor Lane Studios');
    expect(attachments).toMatchObject([{ filename: 'Invoice 1001.pdf', contentType: 'application/pdf' }]);
});

test('by default, sending to a client without an address only marks the invoice sent', async ({ studio }) => {
    const { id, fetchInvoice } = await createInvoiceWithoutEmail(studio, { isDraft: true });

    await studio.manager.sendEdit(invoiceSendEdit, { id });

    expect(await fetchInvoice()).toMatchObject({ status: 'sent', mails: [] });
});

test('the reminder for $900 with $300 paid asks for $600', async ({ server }) => {
    const studio = await createStudioAt(server, '2027-06-01T16:00:00Z');
    const { id, clientEmail, recordPayment } = await createTestInvoice(studio, {
        total: 90_000,
        dueDate: '2027-06-10',
    });
    await recordPayment(30_000);
    server.clock.setNow('2027-06-11T04:00:00Z');

    await studio.frontdesk.sendEdit(invoiceRemindEdit, { id });

    const { text, attachments } = await waitForMail(server, clientEmail);
    expect(text).toContain('The balance of $600.00 was due on Jun 10, 2027.');
    expect((await readPdfPageTexts(attachments[0].content))[0]).toContain('Balance due $600.00');
});

test("replies go to the studio's address", async ({ server, studio }) => {
    const profile = await studio.read(getRecord(workspaceProfileType, studio.workspaceId));
    await studio.writeChanges([updateRecord(workspaceProfileType, profile, { email: 'desk@harborlane.test' })]);
    const { id, clientEmail } = await createTestInvoice(studio);

    await studio.frontdesk.sendEdit(invoiceRemindEdit, { id });

    expect((await waitForMail(server, clientEmail)).replyTo.text).toBe('desk@harborlane.test');
});

test('replies go to the owner when the studio has no address', async ({ server, studio }) => {
    const { id, clientEmail } = await createTestInvoice(studio);

    await studio.frontdesk.sendEdit(invoiceRemindEdit, { id });

    expect((await waitForMail(server, clientEmail)).replyTo.text).toBe(studio.owner.email);
});

test('10 racing reminders send one mail', async ({ server, studio }) => {
    const invoice = await createTestInvoice(studio);

    const statuses = await countRaceStatuses(10, () =>
        studio.frontdesk.sendEdit(invoiceRemindEdit, { id: invoice.id }),
    );

    await waitForDelivery(invoice);
    expect(statuses).toEqual({ 200: 1, 409: 9 });
    expect(listMails(server, invoice.clientEmail)).toHaveLength(1);
});

test('the reminder interval is 24 elapsed hours across a clock change', async ({ server }) => {
    const studio = await createStudioAt(server, '2027-03-13T12:00:00-05:00');
    const invoice = await createTestInvoice(studio);
    const sendReminder = () => studio.frontdesk.sendEdit(invoiceRemindEdit, { id: invoice.id });
    await sendReminder();

    server.clock.setNow('2027-03-14T12:30:00-04:00');
    await expect(sendReminder()).rejects.toThrow('Sun, Mar 14 at 13:00');
    server.clock.setNow('2027-03-14T13:00:00-04:00');
    await sendReminder();

    await waitForDelivery(invoice);
    expect(listMails(server, invoice.clientEmail)).toHaveLength(2);
});

test('an undelivered reminder does not use up the 24 hours', async ({ server, studio }) => {
    const invoice = await createTestInvoice(studio);
    server.standIns.mail.faults.isRefusing = true;
    onTestFinished(() => void (server.standIns.mail.faults.isRefusing = false));
    await studio.frontdesk.sendEdit(invoiceRemindEdit, { id: invoice.id });
    await waitForDelivery(invoice);
    server.standIns.mail.faults.isRefusing = false;

    await studio.frontdesk.sendEdit(invoiceRemindEdit, { id: invoice.id });

    expect((await waitForDelivery(invoice)).mails).toMatchObject([{ status: 'failed' }, { status: 'sent' }]);
});

test('a delayed reminder is cancelled when the invoice is paid before the retry', async ({ server, studio }) => {
    const invoice = await createTestInvoice(studio);
    vi.spyOn(server.context.services.mailer, 'sendMail').mockImplementationOnce(async () => {
        await invoice.recordPayment(50_000);
        throw new Error('Connection timeout');
    });

    await studio.frontdesk.sendEdit(invoiceRemindEdit, { id: invoice.id });

    expect((await waitForDelivery(invoice)).mails).toMatchObject([{ status: 'cancelled' }]);
    expect(listMails(server, invoice.clientEmail)).toEqual([]);
});

test('a reminder to a client without an address is refused under the email field', async ({ studio }) => {
    const { id } = await createInvoiceWithoutEmail(studio);

    await expect(studio.frontdesk.sendEdit(invoiceRemindEdit, { id })).rejects.toMatchObject({
        status: 409,
        field: 'email',
    });
});

test('money.edit alone can add a missing address', async ({ studio }) => {
    const { id, session } = await createInvoiceWithoutEmail(studio);
    const member = await createMoneyOnlyMember(studio);

    await member.sendEdit(invoiceRemindEdit, { id, email: ' Added@Example.test ' });

    expect(await studio.owner.getRecord(clientType, session.clientId)).toMatchObject({ email: 'added@example.test' });
});

test('money.edit alone cannot replace an address', async ({ studio }) => {
    const { id } = await createTestInvoice(studio);
    const member = await createMoneyOnlyMember(studio);

    await expect(member.sendEdit(invoiceRemindEdit, { id, email: 'other@example.test' })).rejects.toMatchObject({
        status: 403,
    });
});

test("money.edit alone does not reveal the client's address", async ({ studio }) => {
    const { id } = await createTestInvoice(studio);
    const member = await createMoneyOnlyMember(studio);

    await member.sendEdit(invoiceRemindEdit, { id });

    expect((await member.getRecord(invoiceType, id)).mails).toMatchObject([{ recipient: null }]);
});

test('a client name with accents, markup and a line break stays text', async ({ server, studio }) => {
    const { id, clientEmail } = await createTestInvoice(studio, {
        clientName: 'Céleste <b>Łuk</b>\r\nBcc: other@example.test',
    });

    await studio.frontdesk.sendEdit(invoiceRemindEdit, { id });

    const mail = await waitForMail(server, clientEmail);
    expect(mail.recipients).toEqual([clientEmail]);
    expect(mail.headers.has('bcc')).toBe(false);
    expect(mail.html).toContain('Céleste &lt;b&gt;Łuk&lt;/b&gt; Bcc: other@example.test');
    expect((await readPdfPageTexts(mail.attachments[0].content))[0]).toContain('Céleste <b>Łuk</b> Bcc:');
});

test('a mail job that a crash interrupted during its last attempt runs again', async ({ server, studio }) => {
    const { id: invoiceId, clientEmail, fetchInvoice } = await createTestInvoice(studio);
    const mail = { id: randomUUID(), kind: 'invoice', recipient: clientEmail, status: 'sending' };
    await studio.writeChanges([updateRecord(invoiceType, await fetchInvoice(), { mails: [mail] })]);
    const payload = { workspaceId: studio.workspaceId, invoiceId, mailId: mail.id };

    await runTransaction(server.context, async (transaction) => {
        await enqueueJob(transaction, invoiceMailJob, payload, { deduplicationKey: mail.id });
        await sql`select graphile_worker.reschedule_jobs(array[id], attempts => ${invoiceMailJob.maxAttempts}::int)
            from graphile_worker.jobs where key = ${mail.id}`.execute(transaction.database);
    });

    await expect.poll(fetchInvoice, { timeout: 20_000 }).toMatchObject({ mails: [{ status: 'sent' }] });
});
