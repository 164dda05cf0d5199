import {
    describeClockChange,
    formatDuration,
    getWorkedMs,
    isShiftEmpty,
    isShiftFlagged,
    shiftCorrectEdit,
    shiftType,
} from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/overlays/Sheet';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { timesheetsText } from '@/text/timesheets';
import { CorrectionSheet } from './CorrectionSheet';
import { ShiftEditSheet } from './ShiftEditSheet';
import { ShiftHistory } from './ShiftHistory';
import { suggestClockOut } from './shiftTimesForm';
import { ShiftVoidSheet } from './ShiftVoidSheet';
import { useShiftFormat } from './useShiftFormat';
import { usePendingCorrections } from './useTimesheets';

const text = timesheetsText.shift;

/** A shift with its history, for its member or for an owner or a manager. */
export function ShiftSheet({ shiftId, onClose }: { shiftId: string; onClose(): void }) {
    const membership = useMembership();
    const now = useNow();
    const { getMemberName, formatShiftDay, formatShiftTimes } = useShiftFormat();
    const shiftRead = useRecord(shiftType, shiftId);
    const pendingCorrection = usePendingCorrections().items.find((correction) => correction.shiftId === shiftId);
    const [step, setStep] = useState<'details' | 'edit' | 'void' | 'request'>('details');
    const shift = shiftRead.record;

    if (!shift) {
        return (
            <Sheet title={text.title} onClose={onClose}>
                <ReadState reads={[shiftRead]} />
            </Sheet>
        );
    }
    const isFlagged = isShiftFlagged(shift, now);
    if (step === 'edit') {
        const clockOut = isFlagged ? suggestClockOut(shift.clockIn, now) : shift.clockOut;
        return <ShiftEditSheet shift={shift} initialTimes={{ clockIn: shift.clockIn, clockOut }} onClose={onClose} />;
    }
    if (step === 'void') return <ShiftVoidSheet shiftId={shiftId} onClose={onClose} />;
    if (step === 'request' && pendingCorrection) {
        return <CorrectionSheet correctionId={pendingCorrection.id} onClose={onClose} />;
    }

    const canEdit = shiftCorrectEdit.isAllowed(membership);
    return (
        <Sheet title={getMemberName(shift.memberId)} subtitle={formatShiftDay(shift.clockIn)} onClose={onClose}>
            {isFlagged && <Callout tone="amber" message={text.flaggedMessage} />}
            <Section>
                <Row
                    icon="time-outline"
                    title={formatShiftTimes(shift)}
                    subtitle={describeClockChange(shift, membership.timezone) ?? undefined}
                    figure={formatDuration(getWorkedMs(shift, now))}
                    isPending={shiftRead.isPending}
                />
                {pendingCorrection && (
                    <Row
                        icon="create-outline"
                        iconColor="amber"
                        title={timesheetsText.corrections.viewRequest}
                        onPress={() => setStep('request')}
                    />
                )}
            </Section>
            <ShiftHistory shiftId={shiftId} isQueued={shiftRead.isPending} />
            {canEdit && <Button label={isFlagged ? text.end : text.edit} onPress={() => setStep('edit')} />}
            {canEdit && !isShiftEmpty(shift) && (
                <Button variant="secondary" label={text.void} onPress={() => setStep('void')} />
            )}
            {!canEdit && !pendingCorrection && (
                <Button label={text.requestCorrection} onPress={() => setStep('edit')} />
            )}
        </Sheet>
    );
}
