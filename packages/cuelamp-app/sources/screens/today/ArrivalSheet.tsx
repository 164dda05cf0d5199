import { toLocalDate } from '@cuelamp/core';
import { useState } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useMembership } from '@/sync/WorkspaceProvider';
import { todayText } from '@/text/today';
import { SessionSheet } from '../schedule/SessionSheet';
import { PlannedShiftSheet } from '../timesheets/PlannedShiftSheet';
import { ShiftAddSheet } from '../timesheets/ShiftAddSheet';
import type { Arrival } from './useArrivals';

const text = todayText.absence;

/** Opens the plan or the session behind an expected arrival. For one that is due, it first offers to clock the member in. */
export function ArrivalSheet({ arrival, onClose }: { arrival: Arrival; onClose(): void }) {
    const { timezone } = useMembership();
    const { formatDayAndTime } = useTimeFormat();
    const isDue = arrival.start <= useNow();
    const [step, setStep] = useState<'choose' | 'clockIn' | 'change'>(isDue ? 'choose' : 'change');

    if (step === 'clockIn') {
        const initialTimes = { clockIn: arrival.start, clockOut: null };
        return (
            <ShiftAddSheet
                memberId={arrival.memberId}
                initialTimes={initialTimes}
                initialReason={text.clockInReason}
                onClose={onClose}
            />
        );
    }
    if (step === 'change') {
        return arrival.isPlanned ? (
            <PlannedShiftSheet date={toLocalDate(arrival.start, timezone)} plannedShift={arrival} onClose={onClose} />
        ) : (
            <SessionSheet sessionId={arrival.id} initialStep={isDue ? 'assign' : undefined} onClose={onClose} />
        );
    }
    return (
        <Sheet
            title={arrival.member.displayName}
            subtitle={todayText.dueSince(formatDayAndTime(arrival.start))}
            onClose={onClose}
        >
            <Section>
                <Row
                    icon="time-outline"
                    iconColor="green"
                    title={text.clockIn}
                    subtitle={text.clockInHint}
                    onPress={() => setStep('clockIn')}
                />
                <Row
                    icon={arrival.isPlanned ? 'calendar-outline' : 'headset-outline'}
                    iconColor="blue"
                    title={arrival.isPlanned ? text.changePlan : text.reassign}
                    subtitle={arrival.isPlanned ? text.changePlanHint : text.reassignHint}
                    onPress={() => setStep('change')}
                />
            </Section>
        </Sheet>
    );
}
