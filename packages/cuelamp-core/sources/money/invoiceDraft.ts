import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { dateSchema, idSchema, LIMITS, noteSchema } from '../fields';
import { createRecord, updateRecordIfLatest } from '../records/changes';
import { findRecords, getRecord, type Reading } from '../records/reads';
import { Refusal } from '../refusal';
import { bookingType } from '../schedule/booking';
import { clientType } from '../schedule/client';
import { sessionType } from '../schedule/session';
import { canManageInvoices } from './access';
import { formatShortAmount } from './amounts';
import { invoiceType, type Invoice } from './invoice';
import { invoiceLinesSchema, taxPercentSchema } from './invoiceLine';
import { getInvoiceTotals } from './invoiceTotals';
import { listUnbilledTime } from './unbilledTime';

const FIRST_INVOICE_NUMBER = 1001;

function getTotalsWithinLimit({ lines, taxPercent }: Pick<Invoice, 'lines' | 'taxPercent'>) {
    const totals = getInvoiceTotals(lines, taxPercent);
    if (totals.total > LIMITS.amountCents) {
        const message = `An invoice can total at most ${formatShortAmount(LIMITS.amountCents)}.`;
        throw new Refusal('invalid_input', message, { status: 400, field: 'lines' });
    }
    return totals;
}

/** Keeps two people who invoice one booking at the same time from both billing its sessions. */
function* assertTimeIsUnbilled({ bookingId, lines }: Pick<Invoice, 'bookingId' | 'lines'>): Reading<void> {
    const unbilledTime = listUnbilledTime(
        yield* findRecords(sessionType, { bookingId }),
        yield* findRecords(invoiceType, { bookingId }),
    );
    const unbilledMinutes = new Map(unbilledTime.map(({ session, minutes }) => [session.id, minutes]));
    const staleLine = lines.find(
        ({ sessionTime }) => sessionTime && sessionTime.minutes > (unbilledMinutes.get(sessionTime.sessionId) ?? 0),
    );
    if (staleLine) {
        const message = `“${staleLine.description}” is already on another invoice, or its session has changed. Remove that line, or start again from the booking.`;
        throw new Refusal('time_already_billed', message, { field: 'lines' });
    }
}

export const invoiceCreateEdit = defineEdit({
    name: 'invoice.create',
    title: 'Create an invoice',
    method: 'POST',
    path: 'invoices',
    input: z.object({
        id: idSchema,
        bookingId: idSchema,
        dueDate: dateSchema,
        lines: invoiceLinesSchema,
        taxPercent: taxPercentSchema.default(0),
        note: noteSchema.default(''),
    }),
    isAllowed: canManageInvoices,
    // Only the server knows the next number.
    requiresConnection: true,
    *decide(input) {
        const booking = yield* getRecord(bookingType, input.bookingId);
        const client = yield* getRecord(clientType, booking.clientId);
        yield* assertTimeIsUnbilled(input);
        const [lastInvoice] = yield* findRecords(
            invoiceType,
            {},
            { orderBy: { field: 'sequence', direction: 'desc' }, limit: 1 },
        );
        const sequence = lastInvoice ? lastInvoice.sequence + 1 : FIRST_INVOICE_NUMBER;
        const change = createRecord(invoiceType, {
            ...input,
            ...getTotalsWithinLimit(input),
            clientId: client.id,
            clientName: client.name,
            number: String(sequence),
            sequence,
            status: 'draft',
            paid: 0,
            taxPaid: 0,
            issueDate: null,
            lastPaymentAt: null,
            lastReminderAt: null,
            mails: [],
        });
        return { changes: [change], summary: `Create invoice ${sequence} for ${client.name}` };
    },
});

export const invoiceUpdateEdit = defineEdit({
    name: 'invoice.update',
    title: 'Edit a draft invoice',
    method: 'PATCH',
    path: 'invoices/:id',
    input: z.object({
        id: idSchema,
        dueDate: dateSchema.optional(),
        lines: invoiceLinesSchema.optional(),
        taxPercent: taxPercentSchema.optional(),
        note: noteSchema.optional(),
    }),
    isAllowed: canManageInvoices,
    *decide({ id, ...patch }, { editedAt }) {
        const invoice = yield* getRecord(invoiceType, id);
        if (invoice.status !== 'draft') throw new Refusal('invoice_not_draft', 'Only a draft can be edited.');

        const { lines = invoice.lines, taxPercent = invoice.taxPercent } = patch;
        // The totals are derived, so they take no part in last-write-wins.
        const retotaledInvoice = { ...invoice, ...getTotalsWithinLimit({ lines, taxPercent }) };
        const change = { ...updateRecordIfLatest(invoiceType, retotaledInvoice, patch, editedAt), before: invoice };
        return { changes: [change], summary: `Edit invoice ${invoice.number} for ${invoice.clientName}` };
    },
});
