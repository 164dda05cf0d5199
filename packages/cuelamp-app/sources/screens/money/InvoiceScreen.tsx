import {
    canManageInvoices,
    getInvoiceFileName,
    invoicePdfDownload,
    invoiceType,
    invoiceVoidEdit,
    type Invoice,
} from '@cuelamp/core';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useShareDownload } from '@/sync/useEndpoint';
import { useRecord } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { moneyText } from '@/text/money';
import { InvoiceLineRow, InvoiceTotalRows } from './InvoiceLineRows';
import { InvoiceMailSection } from './InvoiceMailSection';
import { InvoicePaymentsSection } from './InvoicePaymentsSection';
import { InvoiceSummary } from './InvoiceSummary';

const text = moneyText.invoice;

function ShareButton({ invoice }: { invoice: Invoice }) {
    const shareDownload = useShareDownload();
    const [sharePdf, isSharing] = useAction(() =>
        shareDownload(invoicePdfDownload, { id: invoice.id }, getInvoiceFileName(invoice)),
    );
    return <IconButton icon="share-outline" label={text.share} isBusy={isSharing} onPress={sharePdf} />;
}

function ManagementSection({ invoice }: { invoice: Invoice }) {
    const { id, number, status, paid } = invoice;
    const submitEdit = useSubmitEdit();
    const canManage = canManageInvoices(useMembership());
    const [voidInvoice] = useAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: text.voidTitle(number),
            message: text.voidMessage,
            confirmLabel: text.voidConfirm,
            isDestructive: true,
        });
        if (isConfirmed) await submitEdit(invoiceVoidEdit, { id });
    });

    if (!canManage || status === 'void' || paid > 0) return null;
    return (
        <Section>
            {status === 'draft' && (
                <Row
                    icon="create-outline"
                    iconColor="blue"
                    title={text.edit}
                    onPress={() => openScreen('InvoiceEdit', { id })}
                />
            )}
            <Row icon="ban-outline" title={text.void} titleColor="red" onPress={voidInvoice} />
        </Section>
    );
}

export function InvoiceScreen({ id }: { id: string }) {
    const read = useRecord(invoiceType, id);
    const invoice = read.record;
    if (!invoice) {
        return (
            <Screen title={text.title}>
                <ReadState reads={[read]}>
                    <EmptyState icon="document-text-outline" title={text.missing} message={text.missingHint} />
                </ReadState>
            </Screen>
        );
    }
    return (
        <Screen title={moneyText.invoiceTitle(invoice.number)} actions={<ShareButton invoice={invoice} />}>
            <InvoiceSummary invoice={invoice} isPending={read.isPending} />
            <Section title={text.lines} footer={invoice.note}>
                {invoice.lines.map((line, index) => (
                    <InvoiceLineRow key={index} line={line} />
                ))}
                {invoice.taxPercent > 0 && <InvoiceTotalRows totals={invoice} taxPercent={invoice.taxPercent} />}
            </Section>
            <InvoicePaymentsSection invoiceId={invoice.id} />
            <InvoiceMailSection invoice={invoice} />
            <ManagementSection invoice={invoice} />
        </Screen>
    );
}
