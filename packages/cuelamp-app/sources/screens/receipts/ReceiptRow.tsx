import { formatAmount, getReceiptDetails, type Receipt } from '@cuelamp/core';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { useToday } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { receiptsText } from '@/text/receipts';
import type { Tone } from '@/theme';
import { formatShortDate } from '../money/invoiceFormatting';

const STATUS_TONES: Record<Receipt['status'], Tone> = {
    uploading: 'blue',
    reading: 'blue',
    review: 'violet',
    matched: 'green',
    failed: 'amber',
};

interface ReceiptRowProps {
    receipt: Receipt;
    uploaderName: string | undefined;
    isPending: boolean;
}

export function ReceiptRow({ receipt, uploaderName, isPending }: ReceiptRowProps) {
    const { formatDayAndTime } = useTimeFormat();
    const today = useToday();
    const { vendor, date, amount } = getReceiptDetails(receipt);
    const tone = STATUS_TONES[receipt.status];
    const dateText = date ? formatShortDate(date, today) : receiptsText.added(formatDayAndTime(receipt.uploadedAt));
    return (
        <Row
            icon={receipt.expenseId ? 'checkmark-circle-outline' : 'receipt-outline'}
            iconColor={tone}
            title={vendor ?? receiptsText.receipt}
            subtitle={joinDetails(dateText, amount !== null && uploaderName)}
            figure={amount === null ? undefined : formatAmount(amount)}
            trailing={amount === null && <Badge tone={tone} label={receiptsText.status[receipt.status]} />}
            isPending={isPending}
            hasChevron={false}
            onPress={() => openScreen('Receipt', { id: receipt.id })}
        />
    );
}
