import { clientUpdateEdit, findRecords, invoiceType, paymentType, updateRecord } from '@cuelamp/core';
import { defineEditEffect } from '../../edits/editEffect';

/** Invoices and payments hold a copy of the client's name, because a money permission does not grant reading clients. */
export const clientRenameEffect = defineEditEffect(clientUpdateEdit, async ({ workspace, input: { id, name } }) => {
    if (name === undefined) return;
    const invoices = await workspace.read(findRecords(invoiceType, { clientId: id, clientName: { not: name } }));
    const payments = await workspace.read(
        findRecords(paymentType, { invoiceId: { in: invoices.map((invoice) => invoice.id) } }),
    );
    await workspace.writeDecision('invoice.renameClient', {
        changes: [
            ...invoices.map((invoice) => updateRecord(invoiceType, invoice, { clientName: name })),
            ...payments.map((payment) => updateRecord(paymentType, payment, { clientName: name })),
        ],
        summary: `Rename the client on invoices to ${name}`,
    });
});
