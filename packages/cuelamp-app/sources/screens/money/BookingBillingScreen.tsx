import { canManageInvoices, formatDuration } from '@cuelamp/core';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { moneyText } from '@/text/money';
import { InvoiceLineRow } from './InvoiceLineRows';
import { InvoiceRow } from './InvoiceRow';
import { useBookingBilling } from './useBookingBilling';

const text = moneyText.billing;

export function BookingBillingScreen({ bookingId }: { bookingId: string }) {
    const canManage = canManageInvoices(useMembership());
    const { reads, invoices, clientName, unbilledLines, unbilledDurationMs } = useBookingBilling(bookingId);
    const hasUnbilledTime = unbilledLines.length > 0;
    const hasInvoices = invoices.items.length > 0;

    return (
        <Screen title={text.title} subtitle={clientName}>
            <ReadState reads={reads}>
                {hasUnbilledTime && (
                    <Section title={text.unbilledHeading} accessory={formatDuration(unbilledDurationMs)}>
                        {unbilledLines.map((line, index) => (
                            <InvoiceLineRow key={index} line={line} />
                        ))}
                    </Section>
                )}
                {hasInvoices && (
                    <Section title={text.invoices}>
                        {invoices.items.map((invoice) => (
                            <InvoiceRow key={invoice.id} invoice={invoice} isPending={invoices.isPending(invoice.id)} />
                        ))}
                    </Section>
                )}
                {!hasUnbilledTime && !hasInvoices && (
                    <EmptyState icon="document-text-outline" title={clientName ? text.noInvoices : text.missing} />
                )}
                {canManage && clientName !== undefined && (
                    <Button
                        variant={hasUnbilledTime ? 'primary' : 'secondary'}
                        label={text.createInvoice}
                        onPress={() => openScreen('InvoiceCreate', { bookingId })}
                    />
                )}
            </ReadState>
        </Screen>
    );
}
