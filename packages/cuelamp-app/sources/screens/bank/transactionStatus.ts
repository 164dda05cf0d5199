import type { BankTransaction } from '@cuelamp/core';
import type { IconName } from '@/components/Icon';
import { reconcileText } from '@/text/reconcile';
import type { Tone } from '@/theme';

type TransactionStatus = keyof typeof reconcileText.status;

export const STATUS_APPEARANCES: Record<TransactionStatus, { tone: Tone; icon: IconName; note?: string }> = {
    open: { tone: 'amber', icon: 'ellipse-outline' },
    expense: { tone: 'green', icon: 'checkmark-circle' },
    transfer: { tone: 'blue', icon: 'swap-horizontal-outline', note: reconcileText.sheet.excludedNote },
    ignored: { tone: 'secondary', icon: 'eye-off-outline', note: reconcileText.sheet.excludedNote },
    deposit: { tone: 'green', icon: 'arrow-down-outline', note: reconcileText.sheet.depositNote },
};

export function getTransactionStatus({ resolution, amount }: BankTransaction): TransactionStatus {
    return resolution ?? (amount < 0 ? 'open' : 'deposit');
}
