import { formatAmount, getInvoiceBalance, getInvoiceStatus, isInvoiceOpen, type Invoice } from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { formatDueDate, formatShortDate } from './invoiceFormatting';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { useStudioTime } from './useStudioTime';

/** Shows the balance and due date of an open invoice, and the total and issue date of any other. */
export function InvoiceRow({ invoice, isPending }: { invoice: Invoice; isPending: boolean }) {
    const time = useStudioTime();
    const isOpen = isInvoiceOpen(invoice);
    const dateText = isOpen
        ? formatDueDate(invoice, time.today)
        : invoice.issueDate && formatShortDate(invoice.issueDate, time.today);
    return (
        <Row
            title={invoice.clientName}
            subtitle={joinDetails(`#${invoice.number}`, dateText)}
            isPending={isPending}
            onPress={() => openScreen('Invoice', { id: invoice.id })}
            trailing={
                <Stack gap="xs" style={styles.figures}>
                    <AppText variant="mono" maxFontSizeMultiplier={1.4} align="right">
                        {formatAmount(isOpen ? getInvoiceBalance(invoice) : invoice.total)}
                    </AppText>
                    <InvoiceStatusBadge status={getInvoiceStatus(invoice, time)} />
                </Stack>
            }
        />
    );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', maxWidth: '50%' } });
