import { invoiceType, invoiceUpdateEdit, type Invoice } from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { pickChangedFields } from '@/components/forms/pickChangedFields';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { goBack } from '@/navigation/navigate';
import { useRecord } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { moneyText } from '@/text/money';
import { InvoiceForm } from './InvoiceForm';

const text = moneyText.editor;

function DraftEditor({ invoice }: { invoice: Invoice }) {
    const submitEdit = useSubmitEdit();
    // The form stays open if someone else sends the draft meanwhile, so that nothing typed disappears.
    // Parsing puts the keys of each line in the order of the form's output, for the comparison below.
    const [initialInvoice] = useState(() => invoiceType.schema.parse(invoice));
    if (initialInvoice.status !== 'draft')
        return <EmptyState icon="lock-closed-outline" title={text.notDraft} message={text.notDraftHint} />;
    return (
        <InvoiceForm
            initialValues={initialInvoice}
            onSubmit={async ({ lines, ...terms }) => {
                const haveLinesChanged = JSON.stringify(lines) !== JSON.stringify(initialInvoice.lines);
                await submitEdit(invoiceUpdateEdit, {
                    ...pickChangedFields(terms, initialInvoice),
                    id: invoice.id,
                    lines: haveLinesChanged ? lines : undefined,
                });
                goBack();
            }}
        />
    );
}

export function InvoiceEditScreen({ id }: { id: string }) {
    const read = useRecord(invoiceType, id);
    const invoice = read.record;
    return (
        <Screen
            title={invoice ? text.editTitle(invoice.number) : moneyText.invoice.edit}
            subtitle={invoice?.clientName}
        >
            <ReadState reads={[read]}>
                {invoice ? (
                    <DraftEditor invoice={invoice} />
                ) : (
                    <EmptyState icon="document-text-outline" title={moneyText.invoice.missing} />
                )}
            </ReadState>
        </Screen>
    );
}
