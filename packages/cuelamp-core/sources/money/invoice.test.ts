import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryInvoice } from '../../../../test/support/memoryInvoice';
import { LIMITS } from '../fields';
import { matchesFilter } from '../records/query';
import { addMinutes } from '../time/instants';
import { getInvoiceStatus, invoiceStatusSchema, isInvoicePastDue } from './invoice';
import { invoiceList } from './invoiceList';
import { invoiceRemindEdit } from './invoiceRemind';
import { invoiceSendEdit, isInvoiceSendable } from './invoiceSend';
import { invoiceUpdateEdit } from './invoiceUpdate';
import { invoiceVoidEdit } from './invoiceVoid';

const timezone = 'America/New_York';
const LINE = { description: 'Tape', quantity: 2, unitPrice: 5000 };

test.for([
    ['2027-06-11T03:59:59.999Z', 'partial'],
    ['2027-06-11T04:00:00.000Z', 'overdue'],
])('$900 due 10 June with $300 paid on 1 June, at %s, is %s', ([now, expected]) => {
    const { tryPayment, getInvoice } = createMemoryInvoice();
    tryPayment(30_000);
    expect(getInvoiceStatus(getInvoice(), { now, timezone })).toBe(expected);
});

test.for([
    ['2027-06-21T03:59:59.999Z', 'partial'],
    ['2027-06-21T04:00:00.000Z', 'overdue'],
])('a late invoice that was part paid on 20 June, at %s, is %s', ([now, expected]) => {
    const { tryPayment, getInvoice } = createMemoryInvoice();
    tryPayment(30_000, { now: '2027-06-20T16:00:00.000Z' });
    expect(getInvoiceStatus(getInvoice(), { now, timezone })).toBe(expected);
});

test('a late invoice is past due even on the day of a part payment', () => {
    const { tryPayment, getInvoice } = createMemoryInvoice();
    tryPayment(30_000, { now: '2027-06-20T16:00:00.000Z' });
    expect(isInvoicePastDue(getInvoice(), '2027-06-20')).toBe(true);
});

test('an invoice matches the list filter of its status and no other', () => {
    const hourArbitrary = fc.integer({ min: -48, max: 48 });
    const toInstant = (hour) => addMinutes('2027-06-11T04:00:00Z', hour * 60);
    fc.assert(
        fc.property(
            fc.constantFrom(0, 30_000, 90_000),
            hourArbitrary,
            hourArbitrary,
            (amount, paymentHour, readHour) => {
                const { tryPayment, getInvoice, defaultContext } = createMemoryInvoice();
                tryPayment(amount, { now: toInstant(paymentHour) });
                const context = { ...defaultContext, now: toInstant(readHour) };
                const matches = invoiceStatusSchema.options.filter((status) =>
                    matchesFilter(getInvoice(), invoiceList.buildQuery({ status }, context).where),
                );
                expect(matches).toEqual([getInvoiceStatus(getInvoice(), context)]);
            },
        ),
    );
});

test('edits to the lines and the tax rate both apply, in either order of arrival', () => {
    const { id, applyEdit, getInvoice } = createMemoryInvoice({ isDraft: true });
    applyEdit(invoiceUpdateEdit, { id, taxPercent: 10 });
    applyEdit(invoiceUpdateEdit, { id, lines: [LINE] }, { editedAt: '2027-06-01T15:00:00.000Z' });
    expect(getInvoice()).toMatchObject({ subtotal: 10_000, tax: 1000, total: 11_000 });
});

test('a sent invoice cannot be edited', () => {
    const { id, tryEdit } = createMemoryInvoice();
    expect(tryEdit(invoiceUpdateEdit, { id, lines: [LINE] })).toMatchObject({ code: 'invoice_not_draft' });
});

test.for([
    ['at least one line', []],
    ['at most 200 lines', Array(201).fill(LINE)],
    ['at most $10,000,000', [{ ...LINE, unitPrice: LIMITS.amountCents }]],
])('a draft is limited to %s', ([message, lines]) => {
    const { id, tryEdit } = createMemoryInvoice({ isDraft: true });
    expect(tryEdit(invoiceUpdateEdit, { id, lines })).toMatchObject({
        status: 400,
        message: expect.stringContaining(message),
    });
});

test('an invoice of $0.00 cannot be sent', () => {
    const { id, tryEdit } = createMemoryInvoice({ subtotal: 0, isDraft: true });
    expect(tryEdit(invoiceSendEdit, { id })).toMatchObject({ code: 'invoice_empty' });
});

test('an invoice is not mailed twice', () => {
    const { id, applyEdit, tryEdit } = createMemoryInvoice({ isDraft: true });
    applyEdit(invoiceSendEdit, { id });
    expect(tryEdit(invoiceSendEdit, { id })).toMatchObject({ code: 'invoice_already_sent' });
});

test('an invoice with a payment cannot be voided', () => {
    const { id, tryEdit, tryPayment } = createMemoryInvoice();
    tryPayment(1);
    expect(tryEdit(invoiceVoidEdit, { id })).toMatchObject({ code: 'invoice_has_payments' });
});

test.for([
    ['draft', true, 0],
    ['partial', false, 30_000],
    ['paid', false, 90_000],
])('a %s invoice takes no reminder', ([, isDraft, amount]) => {
    const { id, tryEdit, tryPayment } = createMemoryInvoice({ isDraft });
    tryPayment(amount);
    expect(tryEdit(invoiceRemindEdit, { id })).toMatchObject({ code: 'invoice_not_remindable' });
});

test('an invoice whose mail was cancelled by a payment can be sent after a reversal', () => {
    const reopenedInvoice = { status: 'sent', mails: [{ kind: 'invoice', status: 'cancelled' }] };
    expect(isInvoiceSendable(reopenedInvoice)).toBe(true);
});
