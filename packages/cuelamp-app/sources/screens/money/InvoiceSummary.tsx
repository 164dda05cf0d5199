import {
    canCollectPayments,
    canManageInvoices,
    formatAmount,
    getInvoiceBalance,
    getInvoiceStatus,
    isInvoiceOpen,
    type Invoice,
} from '@cuelamp/core';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { invoiceMailText } from '@/text/invoiceMail';
import { joinDetails } from '@/text/joinDetails';
import { moneyText } from '@/text/money';
import { paymentsText } from '@/text/payments';
import { HeroAmount } from './HeroAmount';
import { formatDueDate } from './invoiceFormatting';
import { InvoiceMailSheet } from './InvoiceMailSheet';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { PaymentRecordSheet } from './PaymentRecordSheet';
import { useStudioTime } from './useStudioTime';

const text = moneyText.invoice;

function formatCaption(invoice: Invoice, today: string): string {
    if (invoice.status === 'paid') return text.paidInFull;
    if (invoice.status === 'void') return text.voided;
    const dueText = formatDueDate(invoice, today);
    if (invoice.status === 'draft') return joinDetails(text.notSent, dueText);
    return joinDetails(invoice.paid > 0 ? text.leftOf(formatAmount(invoice.total)) : text.toPay, dueText);
}

/** The client, status and balance of an invoice, with its primary action. */
export function InvoiceSummary({ invoice, isPending }: { invoice: Invoice; isPending: boolean }) {
    const membership = useMembership();
    const time = useStudioTime();
    const [openSheet, setOpenSheet] = useState<'payment' | 'send'>();
    const closeSheet = () => setOpenSheet(undefined);
    const isOpen = isInvoiceOpen(invoice);

    return (
        <>
            <Section isPadded>
                <Inline>
                    <AppText variant="strong" style={styles.clientName}>
                        {invoice.clientName}
                    </AppText>
                    {isPending && (
                        <Icon name="cloud-upload-outline" size={18} color="amber" label={commonText.waitingToSync} />
                    )}
                    <InvoiceStatusBadge status={getInvoiceStatus(invoice, time)} />
                </Inline>
                <View>
                    <HeroAmount
                        cents={isOpen ? getInvoiceBalance(invoice) : invoice.total}
                        color={invoice.status === 'void' ? 'secondary' : 'text'}
                    />
                    <AppText variant="detail" color="secondary">
                        {formatCaption(invoice, time.today)}
                    </AppText>
                </View>
                {invoice.paid > 0 && <ProgressBar value={invoice.paid} total={invoice.total} label={text.paidShare} />}
                {isOpen && canCollectPayments(membership) && (
                    <Button label={paymentsText.record.title} onPress={() => setOpenSheet('payment')} />
                )}
                {invoice.status === 'draft' && canManageInvoices(membership) && (
                    <Button label={invoiceMailText.send.invoice} onPress={() => setOpenSheet('send')} />
                )}
            </Section>
            {openSheet === 'payment' && <PaymentRecordSheet invoice={invoice} onClose={closeSheet} />}
            {openSheet === 'send' && <InvoiceMailSheet kind="invoice" invoice={invoice} onClose={closeSheet} />}
        </>
    );
}

const styles = StyleSheet.create({ clientName: { flex: 1, minWidth: 0 } });
