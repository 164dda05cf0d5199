import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryInvoice } from '../../../../test/support/memoryInvoice';
import { createActor } from '../../../../test/support/memoryWorkspace';
import { deriveId } from '../ids';
import { getVisibleRecord } from '../records/visibility';
import { addMilliseconds, DAY_MS } from '../time/instants';
import { sumCents } from './amounts';
import { getInvoiceBalance, invoiceType } from './invoice';
import { invoiceVoidEdit } from './invoiceVoid';
import { paymentType } from './payment';
import { paymentReverseEdit } from './paymentReverse';

const PAYMENT_ID = deriveId('payment');

/** An invoice after random payments, some of them excessive, and random reversals. */
const workspaceArbitrary = fc
    .record({
        subtotal: fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 500_000_000 })),
        taxPercent: fc.nat(100_000).map((thousandths) => thousandths / 1000),
        steps: fc.array(fc.record({ action: fc.constantFrom('pay', 'pay', 'settle', 'reverse'), seed: fc.nat() }), {
            minLength: 1,
            maxLength: 20,
        }),
    })
    .map(({ steps, ...options }) => {
        const workspace = createMemoryInvoice(options);
        for (const [index, { action, seed }] of steps.entries()) {
            const invoice = workspace.getInvoice();
            if (action === 'pay') workspace.tryPayment(seed % invoice.total, {}, deriveId(index));
            if (action === 'settle') workspace.tryPayment(getInvoiceBalance(invoice), {}, deriveId(index));
            if (action === 'reverse')
                workspace.tryEdit(paymentReverseEdit, { id: deriveId(seed % (index + 1)), reason: 'Mistake' });
        }
        return workspace;
    });

function sumActivePayments(workspace, field) {
    return sumCents(workspace.listRecords(paymentType).map((payment) => (payment.reversedAt ? 0 : payment[field])));
}

test('paid always equals the payments less reversals', () => {
    fc.assert(
        fc.property(workspaceArbitrary, (workspace) => {
            expect(workspace.getInvoice().paid).toBe(sumActivePayments(workspace, 'amount'));
        }),
    );
});

test('paid never exceeds the total', () => {
    fc.assert(fc.property(workspaceArbitrary, ({ getInvoice }) => getInvoiceBalance(getInvoice()) >= 0));
});

test('the tax shares of a fully paid invoice sum to its tax', () => {
    fc.assert(
        fc.property(workspaceArbitrary, (workspace) => {
            workspace.tryPayment(getInvoiceBalance(workspace.getInvoice()));
            expect(sumActivePayments(workspace, 'taxAmount')).toBe(workspace.getInvoice().tax);
        }),
    );
});

test('front desk can read a payment exactly when it can read the invoice', () => {
    fc.assert(
        fc.property(workspaceArbitrary, fc.nat(14), fc.boolean(), (workspace, dayCount, shouldVoid) => {
            if (shouldVoid) workspace.tryEdit(invoiceVoidEdit, { id: workspace.id });
            const now = addMilliseconds(workspace.defaultContext.now, dayCount * DAY_MS);
            const context = { ...workspace.defaultContext, now, actor: createActor('frontdesk') };
            const isInvoiceVisible = getVisibleRecord(invoiceType, workspace.getInvoice(), context) !== null;
            for (const payment of workspace.listRecords(paymentType)) {
                expect(getVisibleRecord(paymentType, payment, context) !== null).toBe(isInvoiceVisible);
            }
        }),
    );
});

test('a part payment carries a proportional share of the tax', () => {
    const { tryPayment, listRecords } = createMemoryInvoice({ subtotal: 10_000, taxPercent: 10 });
    tryPayment(5500);
    expect(listRecords(paymentType)).toMatchObject([{ taxAmount: 500 }]);
});

test('the summary of a payment names the amount and the client', () => {
    expect(createMemoryInvoice().tryPayment(30_000).summary).toBe(
        'Record $300.00 from The Paper Kilns (cash, invoice 1001)',
    );
});

test('a payment replayed over its own result is refused', () => {
    const { tryPayment } = createMemoryInvoice();
    tryPayment(15_000, {}, PAYMENT_ID);
    expect(tryPayment(15_000, {}, PAYMENT_ID)).toMatchObject({ code: 'duplicate_id' });
});

test.for([
    [0, 'above zero'],
    [-100, 'negative'],
    [10.5, 'whole number'],
    [90_001, 'more than the $900.00 left'],
])('a payment of %d cents is refused under the amount field', ([amount, message]) => {
    expect(createMemoryInvoice().tryPayment(amount)).toMatchObject({
        field: 'amount',
        message: expect.stringContaining(message),
    });
});

test('a draft takes no payment', () => {
    expect(createMemoryInvoice({ isDraft: true }).tryPayment(100).message).toContain('still a draft');
});

test('a void invoice takes no payment', () => {
    const { id, applyEdit, tryPayment } = createMemoryInvoice();
    applyEdit(invoiceVoidEdit, { id });
    expect(tryPayment(100).message).toContain('is void');
});

test('reversing the only payment returns the invoice to sent', () => {
    const { applyEdit, tryPayment, getInvoice } = createMemoryInvoice();
    tryPayment(90_000, {}, PAYMENT_ID);
    applyEdit(paymentReverseEdit, { id: PAYMENT_ID, reason: 'Check bounced' });
    expect(getInvoice()).toMatchObject({ status: 'sent', paid: 0, lastPaymentAt: null });
});

test('a reversal needs a reason', () => {
    const { tryEdit, tryPayment } = createMemoryInvoice();
    tryPayment(100, {}, PAYMENT_ID);
    expect(tryEdit(paymentReverseEdit, { id: PAYMENT_ID, reason: ' ' })).toMatchObject({ field: 'reason' });
});
