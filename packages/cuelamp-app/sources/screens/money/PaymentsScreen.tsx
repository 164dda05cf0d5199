import { formatAmount, formatDate, paymentPeriodSchema, type Payment } from '@cuelamp/core';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen, type ListSection } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { paymentsText } from '@/text/payments';
import { PaymentRow } from './PaymentRow';
import { getMonthPeriod, usePeriodPayments, type PaymentPeriod } from './usePeriodPayments';

function formatPeriod({ from, to }: PaymentPeriod): string {
    const month = getMonthPeriod(from);
    if (from === month.from && to === month.to) return formatDate(from, 'monthYear');
    return `${formatDate(from, 'withYear')} – ${formatDate(to, 'withYear')}`;
}

/** `payments` must be ordered by date. */
function groupPaymentsByDate(payments: Payment[], formatDay: (date: string) => string): ListSection<Payment>[] {
    const sections: ListSection<Payment>[] = [];
    for (const payment of payments) {
        const lastSection = sections.at(-1);
        if (lastSection?.key === payment.date) lastSection.items.push(payment);
        else sections.push({ key: payment.date, title: formatDay(payment.date), items: [payment] });
    }
    return sections;
}

/** Shows the current month unless `from` and `to` are valid dates. */
export function PaymentsScreen(params: Partial<PaymentPeriod>) {
    const today = useToday();
    const { formatDay } = useTimeFormat();
    const period = paymentPeriodSchema.safeParse(params).data ?? getMonthPeriod(today);
    const { payments, total } = usePeriodPayments(period);

    return (
        <ListScreen
            title={paymentsText.title}
            header={
                total !== undefined && (
                    <Section isPadded>
                        <View>
                            <AppText variant="detail" color="secondary">
                                {joinDetails(paymentsText.received, formatPeriod(period))}
                            </AppText>
                            <AppText variant="figure">{formatAmount(total)}</AppText>
                        </View>
                    </Section>
                )
            }
            sections={groupPaymentsByDate(payments.items, formatDay)}
            renderRow={(payment) => (
                <PaymentRow
                    payment={payment}
                    title={payment.clientName}
                    subtitle={joinDetails(
                        `#${payment.invoiceNumber}`,
                        paymentsText.methods[payment.method],
                        payment.reversedAt && paymentsText.reversed,
                    )}
                    isPending={payments.isPending(payment.id)}
                    onPress={() => openScreen('Invoice', { id: payment.invoiceId })}
                />
            )}
            paging={payments}
            empty={
                <ReadState reads={[payments]}>
                    <EmptyState icon="cash-outline" title={paymentsText.empty} message={paymentsText.emptyHint} />
                </ReadState>
            }
        />
    );
}
