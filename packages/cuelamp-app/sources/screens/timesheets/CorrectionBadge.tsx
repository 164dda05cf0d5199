import type { ShiftCorrection } from '@cuelamp/core';
import { Badge } from '@/components/Badge';
import { timesheetsText } from '@/text/timesheets';

const STATUS_TONES = { pending: 'amber', approved: 'green', declined: 'secondary' } as const;

export function CorrectionBadge({ status }: Pick<ShiftCorrection, 'status'>) {
    return <Badge label={timesheetsText.corrections.status[status]} tone={STATUS_TONES[status]} />;
}
