import type { InvoiceStatus } from '@cuelamp/core';
import { Badge } from '@/components/Badge';
import { moneyText } from '@/text/money';
import type { Tone } from '@/theme';

const TONES: Record<InvoiceStatus, Tone> = {
    draft: 'secondary',
    sent: 'blue',
    partial: 'amber',
    paid: 'green',
    overdue: 'red',
    void: 'secondary',
};

export function InvoiceStatusBadge({ status }: { status: InvoiceStatus }) {
    return <Badge label={moneyText.status[status]} tone={TONES[status]} />;
}
