import { readFile } from 'node:fs/promises';
import {
    addMinutes,
    checklistTemplateSaveEdit,
    clientUpdateEdit,
    getRecord,
    memberType,
    sessionExtendEdit,
    sumCents,
    updateRecord,
} from '@cuelamp/core';
import { WIDE_VIEWPORT } from '../support/browserSession';
import { expect, getVisibleText, test } from '../support/browserTest';
import { readPdfPageTexts } from '../support/pdfText';
import { waitForMail } from '../support/polling';
import { createTestInvoice } from '../support/testInvoice';

function clickButton(page, name) {
    return page.getByRole('button', { name }).click();
}

async function submitPayment(page, amountText) {
    await page.getByLabel('Amount').fill(amountText);
    await clickButton(page, 'Save payment');
}

test('acceptance 6: with $200 of $500 paid, $400 is rejected and $300 makes it paid', async ({ studio, openApp }) => {
    const { id, recordPayment, fetchInvoice } = await createTestInvoice(studio);
    await recordPayment(20_000);
    const page = await openApp(studio.frontdesk, `/invoices/${id}`);
    await clickButton(page, 'Record payment');
    await expect(page.getByLabel('Amount')).toHaveValue('300.00');

    await submitPayment(page, '400');
    await expect(page.getByRole('alert')).toHaveText('That’s more than the $300.00 left to pay.');
    await submitPayment(page, ' $300 ');

    await expect(getVisibleText(page, /^Paid$/)).toBeVisible();
    await expect.poll(fetchInvoice).toMatchObject({ status: 'paid', paid: 50_000 });
});

test('acceptance 7: an offline tick and payment queue as 2 edits and reach the web', async ({ studio, openApp }) => {
    await studio.manager.sendEdit(checklistTemplateSaveEdit, { kind: 'arrival', items: ['Tune the piano'] });
    const { id, session } = await createTestInvoice(studio);
    const checklistPath = `/prep/sessions/${session.id}`;
    const phone = await openApp(studio.frontdesk, checklistPath);
    await expect(phone.getByRole('checkbox', { name: 'Tune the piano' })).toBeVisible();
    // The invoice has not been opened: only the background read caches it.
    await phone.waitForFunction(() =>
        performance.getEntriesByType('resource').some(({ name }) => name.includes('invoices?open=true')),
    );
    await phone.context().setOffline(true);

    await phone.getByRole('checkbox', { name: 'Tune the piano' }).click();
    await phone.getByRole('tab', { name: 'More' }).click();
    await clickButton(phone, 'Money');
    await clickButton(phone, '#1001');
    await clickButton(phone, 'Record payment');
    await submitPayment(phone, '150');
    await expect(getVisibleText(phone, /^\$350\.00$/)).toBeVisible();
    await clickButton(phone, 'Back');
    await clickButton(phone, 'Back');
    await clickButton(phone, 'Settings');
    await expect(getVisibleText(phone, /^2 edits waiting$/)).toBeVisible();
    await phone.context().setOffline(false);

    await expect(getVisibleText(phone, 'Everything is synced')).toBeVisible();
    const web = await openApp(studio.owner, `/invoices/${id}`, { viewport: WIDE_VIEWPORT });
    await expect(web.getByRole('button', { name: /Card.*\$150\.00/ })).toBeVisible();
    await web.goto(checklistPath);
    await expect(web.getByRole('checkbox', { name: 'Tune the piano' })).toBeChecked();
});

test('an invoice paid in full has left the unpaid list after going back', async ({ studio, openApp }) => {
    await createTestInvoice(studio);
    const page = await openApp(studio.frontdesk, '/money');
    await clickButton(page, '#1001');
    await clickButton(page, 'Record payment');
    await clickButton(page, 'Save payment');
    await expect(getVisibleText(page, 'paid in full')).toBeVisible();

    await clickButton(page, 'Back');

    await expect(getVisibleText(page, 'No unpaid invoices')).toBeVisible();
});

test('an invalid amount gets its message and the form keeps what was typed', async ({ studio, openApp }) => {
    const { id } = await createTestInvoice(studio);
    const page = await openApp(studio.frontdesk, `/invoices/${id}`);
    await clickButton(page, 'Record payment');
    await page.getByLabel('Note').fill('Deposit');

    for (const [amountText, message] of [
        ['0', 'above zero'],
        ['-5', 'can’t be negative'],
        ['1.250', 'ambiguous'],
    ]) {
        await submitPayment(page, amountText);
        await expect(page.getByRole('alert')).toContainText(message);
        await expect(page.getByLabel('Amount')).toHaveValue(amountText);
    }
    await expect(page.getByLabel('Note')).toHaveValue('Deposit');
});

test('a manager invoices a booking from its session and the room rate', async ({ studio, openApp }) => {
    await studio.createSession({ roomId: await studio.createRoom('Room A', 10_000) });
    const page = await openApp(studio.manager, '/money');
    await clickButton(page, 'Create invoice');
    await clickButton(page, 'The Paper Kilns');
    await expect(getVisibleText(page, '2h at $100.00')).toBeVisible();

    await clickButton(page, 'Add line');
    await page.getByLabel('Description').fill('Tape');
    await page.getByLabel('Quantity').fill('1,5');
    await page.getByLabel('Unit price').fill('40');
    await clickButton(page, 'Done');
    await page.getByLabel('Sales tax').fill('10');
    await clickButton(page, 'Save draft');
    await clickButton(page, 'Send invoice');
    await clickButton(page, 'Send email');

    await expect(getVisibleText(page, 'Invoice sent')).toBeVisible();
    await expect(getVisibleText(page, 'asks for $286.00')).toBeVisible();
});

test('an edited draft is shared as a PDF with its changes', async ({ studio, openApp }) => {
    const { id } = await createTestInvoice(studio, { isDraft: true });
    const page = await openApp(studio.manager, `/invoices/${id}`);
    await clickButton(page, 'Edit draft');
    await clickButton(page, 'Tracking');
    await page.getByLabel('Unit price').fill('1,250');
    await clickButton(page, 'Done');
    await clickButton(page, 'Save draft');

    const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share or print')]);

    expect(download.suggestedFilename()).toBe('Invoice 1001.pdf');
    expect((await readPdfPageTexts(await readFile(await download.path())))[0]).toContain('Balance due $1,250.00');
});

test('an extension of an invoiced session shows as time that is not billed', async ({ studio, openApp }) => {
    const session = await studio.createSession({ roomId: await studio.createRoom('Room A', 10_000) });
    const page = await openApp(studio.manager, `/bookings/${session.bookingId}/billing`);
    await clickButton(page, 'Create invoice');
    await clickButton(page, 'Save draft');
    await expect(page.getByRole('heading', { name: 'Invoice 1001' })).toBeVisible();
    await clickButton(page, 'Back');

    await studio.frontdesk.sendEdit(sessionExtendEdit, { id: session.id, end: addMinutes(session.end, 30) });

    await expect(getVisibleText(page, /^30m at \$100\.00$/)).toBeVisible();
});

test('a reversed payment stays listed with its reason', async ({ studio, openApp }) => {
    const { id, recordPayment, fetchInvoice } = await createTestInvoice(studio);
    await recordPayment(50_000);
    const page = await openApp(studio.manager, `/invoices/${id}`);

    await clickButton(page, 'Card');
    await page.getByLabel('Reason').fill('Wrong invoice');
    await clickButton(page, 'Reverse payment');

    await expect(getVisibleText(page, 'Reversed: Wrong invoice')).toBeVisible();
    await expect.poll(fetchInvoice).toMatchObject({ status: 'sent', paid: 0 });
});

test('a member with only money.edit adds a missing address while reminding', async ({ server, studio, openApp }) => {
    const { id, session } = await createTestInvoice(studio);
    await studio.owner.sendEdit(clientUpdateEdit, { id: session.clientId, email: null });
    const member = await studio.read(getRecord(memberType, studio.assistant.memberId));
    await studio.writeChanges([updateRecord(memberType, member, { permissions: ['money.edit'] })]);
    const page = await openApp(studio.assistant, `/invoices/${id}`);

    await clickButton(page, 'Send reminder');
    await clickButton(page, 'Send email');
    await expect(page.getByRole('alert')).toContainText('no email address yet');
    await page.getByLabel('Client’s email').fill(`${id}@example.test`);
    await clickButton(page, 'Send email');

    await expect(getVisibleText(page, /One every 24 hours\. Next from .*\d\d:\d\d/)).toBeVisible();
    expect((await waitForMail(server, `${id}@example.test`)).text).toContain('$500.00');
});

test('an undelivered reminder is shown and can be sent again', async ({ server, studio, openApp }) => {
    const { id } = await createTestInvoice(studio);
    const page = await openApp(studio.frontdesk, `/invoices/${id}`);
    await clickButton(page, 'Send reminder');

    server.standIns.mail.faults.isRefusing = true;
    await clickButton(page, 'Send email');
    await expect(getVisibleText(page, 'Reminder not delivered')).toBeVisible();
    server.standIns.mail.faults.isRefusing = false;

    await expect(page.getByRole('button', { name: 'Send reminder' })).toBeEnabled();
});

test('each money figure of the Dashboard agrees with the list that it opens', async ({ sample, openApp }) => {
    const page = await openApp(sample.staff.owner, '/dashboard', { viewport: { width: 390, height: 5000 } });
    const parseLastAmount = (text) =>
        Math.round(
            Number(
                text
                    .match(/\$[\d,.]+/g)
                    .at(-1)
                    .replace(/[$,]/g, ''),
            ) * 100,
        );

    for (const name of [/^Outstanding \$/, /^Overdue \$/, /^Received in \w+ \$/]) {
        const expectedCents = parseLastAmount(await page.getByRole('button', { name }).innerText());
        await clickButton(page, name);
        const rows = page.getByRole('button', { name: /#\d+/ }).filter({ hasNotText: 'Reversed' });
        await expect.poll(async () => sumCents((await rows.allInnerTexts()).map(parseLastAmount))).toBe(expectedCents);
        await clickButton(page, 'Back');
    }
});

test("front desk's Dashboard has booking counts that open their list, and no money", async ({ sample, openApp }) => {
    const page = await openApp(sample.staff.frontdesk, '/dashboard');
    const todayCard = page.getByRole('button', { name: /^Today \d/ });
    const sessionCount = Number((await todayCard.innerText()).match(/\d+/)[0]);
    await expect(getVisibleText(page, '$')).toHaveCount(0);

    await todayCard.click();

    await expect(page.getByRole('button', { name: /\d\d:\d\d–/ })).toHaveCount(sessionCount);
});
