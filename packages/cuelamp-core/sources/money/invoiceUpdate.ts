import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { dateSchema, idSchema, noteSchema } from '../fields';
import { updateRecordIfLatest } from '../records/changes';
import { getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { canManageInvoices } from './access';
import { invoiceType } from './invoice';
import { assertTimeIsUnbilled, getTotalsWithinLimit } from './invoiceDraftRules';
import { invoiceLinesSchema, taxPercentSchema } from './invoiceLine';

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
        yield* assertTimeIsUnbilled({ bookingId: invoice.bookingId, lines }, invoice.lines);

        // The totals are derived, so they take no part in last-write-wins.
        const retotaledInvoice = { ...invoice, ...getTotalsWithinLimit({ lines, taxPercent }) };
        const change = { ...updateRecordIfLatest(invoiceType, retotaledInvoice, patch, editedAt), before: invoice };
        return { changes: [change], summary: `Edit invoice ${invoice.number} for ${invoice.clientName}` };
    },
});
