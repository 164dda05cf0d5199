import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { dateSchema, idSchema, noteSchema } from '../fields';
import { createRecord } from '../records/changes';
import { findRecords, getRecord } from '../records/reads';
import { bookingType } from '../schedule/booking';
import { clientType } from '../schedule/client';
import { canManageInvoices } from './access';
import { invoiceType } from './invoice';
import { assertTimeIsUnbilled, getTotalsWithinLimit } from './invoiceDraftRules';
import { invoiceLinesSchema, taxPercentSchema } from './invoiceLine';

const FIRST_INVOICE_NUMBER = 1001;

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
