import { canManageInvoices, memberList, paymentList, type Payment } from '@cuelamp/core';
import { useState } from 'react';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useNow';
import { useRecords, useRecordsById } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { paymentsText } from '@/text/payments';
import { formatShortDate } from './invoiceFormatting';
import { PaymentReverseSheet } from './PaymentReverseSheet';
import { PaymentRow } from './PaymentRow';

function compareChronologically(left: Payment, right: Payment): number {
    return left.date.localeCompare(right.date) || left.recordedAt.localeCompare(right.recordedAt);
}

export function InvoicePaymentsSection({ invoiceId }: { invoiceId: string }) {
    const payments = useRecords(paymentList, { invoiceId });
    const members = useRecordsById(memberList);
    const today = useToday();
    const canReverse = canManageInvoices(useMembership());
    const [selectedPayment, setSelectedPayment] = useState<Payment>();

    if (payments.items.length === 0) return null;
    return (
        <>
            <Section title={paymentsText.title}>
                {[...payments.items].sort(compareChronologically).map((payment) => (
                    <PaymentRow
                        key={payment.id}
                        payment={payment}
                        title={paymentsText.methods[payment.method]}
                        subtitle={joinDetails(
                            formatShortDate(payment.date, today),
                            members.get(payment.recordedBy)?.displayName,
                            payment.note,
                            payment.reversalReason && paymentsText.reversedBecause(payment.reversalReason),
                        )}
                        isPending={payments.isPending(payment.id)}
                        onPress={canReverse && !payment.reversedAt ? () => setSelectedPayment(payment) : undefined}
                    />
                ))}
            </Section>
            {selectedPayment && (
                <PaymentReverseSheet payment={selectedPayment} onClose={() => setSelectedPayment(undefined)} />
            )}
        </>
    );
}
