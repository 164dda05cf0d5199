import type { ShiftCorrection } from '@cuelamp/core';
import { useState } from 'react';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { joinDetails } from '@/text/joinDetails';
import { timesheetsText } from '@/text/timesheets';
import { CorrectionBadge } from './CorrectionBadge';
import { CorrectionSheet } from './CorrectionSheet';
import { useCorrectionTimes } from './useCorrectionTimes';
import { useShiftFormat } from './useShiftFormat';
import { usePendingCorrections } from './useTimesheets';

interface CorrectionRowProps {
    correction: ShiftCorrection;
    showsMember: boolean;
    onPress(): void;
}

function CorrectionRow({ correction, showsMember, onPress }: CorrectionRowProps) {
    const { getMemberName, formatShiftDay, formatShiftTimes } = useShiftFormat();
    const { requestedTimes } = useCorrectionTimes(correction);
    const { isPending } = usePendingCorrections();
    const memberName = getMemberName(correction.memberId);
    const kind = correction.shiftId ? timesheetsText.corrections.correction : timesheetsText.corrections.missedShift;
    return (
        <Row
            leading={showsMember ? <Initials id={correction.memberId} name={memberName} /> : undefined}
            title={showsMember ? memberName : kind}
            subtitle={
                requestedTimes && joinDetails(formatShiftDay(requestedTimes.clockIn), formatShiftTimes(requestedTimes))
            }
            trailing={!showsMember && <CorrectionBadge status={correction.status} />}
            isPending={isPending(correction.id)}
            onPress={onPress}
        />
    );
}

interface CorrectionsSectionProps {
    title: string;
    corrections: ShiftCorrection[];
    /** For the review list, where every request is waiting and so has no status badge. */
    showsMember?: boolean;
}

export function CorrectionsSection({ title, corrections, showsMember = false }: CorrectionsSectionProps) {
    const [selectedId, setSelectedId] = useState<string>();
    return (
        <>
            {corrections.length > 0 && (
                <Section title={title}>
                    {corrections.map((correction) => (
                        <CorrectionRow
                            key={`${correction.status}/${correction.id}`}
                            correction={correction}
                            showsMember={showsMember}
                            onPress={() => setSelectedId(correction.id)}
                        />
                    ))}
                </Section>
            )}
            {selectedId ? <CorrectionSheet correctionId={selectedId} onClose={() => setSelectedId(undefined)} /> : null}
        </>
    );
}
