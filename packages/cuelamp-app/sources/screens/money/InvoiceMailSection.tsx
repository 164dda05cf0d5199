import {
    canCollectPayments,
    canManageInvoices,
    findReminderRestriction,
    formatAmount,
    getInvoiceBalance,
    isInvoiceOpen,
    isInvoiceSendable,
    memberList,
    type Invoice,
    type InvoiceMail,
} from '@cuelamp/core';
import { useState } from 'react';
import { Row, type RowProps } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecordsById } from '@/sync/useRecords';
import { useConnectionState } from '@/sync/useSyncState';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { invoiceMailText as text } from '@/text/invoiceMail';
import { joinDetails } from '@/text/joinDetails';
import { formatShortDate } from './invoiceFormatting';
import { InvoiceMailSheet } from './InvoiceMailSheet';
import { useStudioTime } from './useStudioTime';

const STATUS_APPEARANCES: Record<InvoiceMail['status'], Pick<RowProps, 'icon' | 'iconColor' | 'titleColor'>> = {
    sending: { icon: 'time-outline', iconColor: 'amber' },
    sent: { icon: 'checkmark-circle-outline', iconColor: 'green' },
    failed: { icon: 'alert-circle-outline', titleColor: 'red' },
    cancelled: { icon: 'remove-circle-outline' },
};

function ReminderRow({ invoice, onPress }: { invoice: Invoice; onPress(): void }) {
    const time = useStudioTime();
    const { formatDayAndTime } = useTimeFormat();
    const isOffline = useConnectionState().status === 'offline';

    function findUnavailableReason(): string | undefined {
        const restriction = findReminderRestriction(invoice, time);
        if (restriction?.reason === 'part_paid')
            return text.availableAfterDue(formatShortDate(restriction.graceEndDate, time.today));
        if (restriction?.reason === 'too_soon') return text.availableAgain(formatDayAndTime(restriction.availableAt));
        return isOffline ? commonText.needsInternet : undefined;
    }

    const unavailableReason = findUnavailableReason();
    if (unavailableReason)
        return (
            <Row icon="mail-outline" title={text.send.reminder} titleColor="secondary" subtitle={unavailableReason} />
        );
    return (
        <Row
            icon="mail-outline"
            iconColor="blue"
            title={text.send.reminder}
            subtitle={text.reminderAvailable(formatAmount(getInvoiceBalance(invoice)))}
            onPress={onPress}
        />
    );
}

/** The reminder action, and every mail sent for the invoice, newest first. */
export function InvoiceMailSection({ invoice }: { invoice: Invoice }) {
    const membership = useMembership();
    const members = useRecordsById(memberList);
    const { formatDayAndTime, zoneNote } = useTimeFormat();
    const [sheetKind, setSheetKind] = useState<InvoiceMail['kind']>();
    const canRemind = isInvoiceOpen(invoice) && canCollectPayments(membership);
    const canSendInvoice = isInvoiceOpen(invoice) && isInvoiceSendable(invoice) && canManageInvoices(membership);
    const lastMail = invoice.mails.at(-1);

    function formatMailDetails({ requestedAt, requestedBy, recipient }: InvoiceMail): string {
        const origin = joinDetails(formatDayAndTime(requestedAt), members.get(requestedBy)?.displayName);
        return recipient ? `${origin}\n${text.recipient(recipient)}` : origin;
    }

    if (!canRemind && !lastMail) return null;
    return (
        <>
            <Section
                title={text.heading}
                footer={canRemind && lastMail?.status === 'failed' ? text.failureHint : lastMail && zoneNote}
            >
                {canRemind && <ReminderRow invoice={invoice} onPress={() => setSheetKind('reminder')} />}
                {canSendInvoice && (
                    <Row
                        icon="paper-plane-outline"
                        iconColor="blue"
                        title={text.send.invoice}
                        subtitle={text.notEmailedYet}
                        onPress={() => setSheetKind('invoice')}
                    />
                )}
                {[...invoice.mails].reverse().map((mail) => (
                    <Row
                        key={mail.id}
                        {...STATUS_APPEARANCES[mail.status]}
                        title={text.statuses[mail.kind][mail.status]}
                        subtitle={formatMailDetails(mail)}
                    />
                ))}
            </Section>
            {sheetKind && (
                <InvoiceMailSheet kind={sheetKind} invoice={invoice} onClose={() => setSheetKind(undefined)} />
            )}
        </>
    );
}
