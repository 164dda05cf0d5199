import { addDays, invoiceCreateEdit, invoiceList } from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { createId } from '@/device/ids';
import { useToday } from '@/hooks/useNow';
import { replaceScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useConnectionState } from '@/sync/useSyncState';
import { commonText } from '@/text/common';
import { moneyText } from '@/text/money';
import { InvoiceForm } from './InvoiceForm';
import { useBookingBilling } from './useBookingBilling';

const DEFAULT_PAYMENT_TERM_DAYS = 14;

/** Starts with the booking's unbilled time, and the sales tax rate of the studio's latest invoice. */
export function InvoiceCreateScreen({ bookingId }: { bookingId: string }) {
    const submitEdit = useSubmitEdit();
    const today = useToday();
    const isOffline = useConnectionState().status === 'offline';
    // One id for every attempt, so that retrying after a lost response cannot create a second invoice.
    const [id] = useState(createId);
    const { reads, clientName, isUnbilledTimeKnown, unbilledLines } = useBookingBilling(bookingId);
    const latestInvoices = useRecords(invoiceList, {}, { isPaged: true });

    function renderContent() {
        if (!isUnbilledTimeKnown || !latestInvoices.isComplete) {
            if (isOffline)
                return (
                    <EmptyState
                        icon="cloud-offline-outline"
                        title={commonText.needsInternet}
                        message={moneyText.editor.offlineHint}
                    />
                );
            return (
                <ReadState reads={[...reads, latestInvoices]}>
                    <Spinner />
                </ReadState>
            );
        }
        if (clientName === undefined) return <EmptyState icon="calendar-outline" title={moneyText.billing.missing} />;
        return (
            <InvoiceForm
                initialValues={{
                    lines: unbilledLines,
                    dueDate: addDays(today, DEFAULT_PAYMENT_TERM_DAYS),
                    taxPercent: latestInvoices.items[0]?.taxPercent ?? 0,
                    note: '',
                }}
                onSubmit={async (values) => {
                    await submitEdit(invoiceCreateEdit, { ...values, id, bookingId });
                    replaceScreen('Invoice', { id });
                }}
            />
        );
    }

    return (
        <Screen title={moneyText.newInvoice} subtitle={clientName}>
            {renderContent()}
        </Screen>
    );
}
