import {
    doIntervalsOverlap,
    isEligibleEngineer,
    memberList,
    ROLE_LABELS,
    type Interval,
    type Member,
} from '@cuelamp/core';
import { Badge } from '@/components/Badge';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Initials } from '@/components/Initials';
import { Sheet } from '@/components/overlays/Sheet';
import { ReadState } from '@/components/ReadState';
import { Section } from '@/components/Section';
import { useRecords } from '@/sync/useRecords';
import { scheduleText } from '@/text/schedule';
import { sessionText } from '@/text/session';
import { useSessionLabels } from '../useSessionLabels';
import { useAvailability } from './useAvailability';

interface EngineerSheetProps {
    subtitle?: string;
    /** Members with another session during one of these are marked as busy. */
    intervals: Interval[];
    /** The session being assigned, when it already exists. */
    sessionId?: string;
    engineerId: string | null;
    onSelect(engineerId: string | null): void;
    onClose(): void;
}

export function EngineerSheet({ subtitle, intervals, sessionId, engineerId, onSelect, onClose }: EngineerSheetProps) {
    const members = useRecords(memberList, {});
    const { formatSlot } = useSessionLabels();
    const overlappingSessions = useAvailability(intervals, sessionId).sessions.filter((session) =>
        intervals.some((interval) => doIntervalsOverlap(session, interval)),
    );
    const eligibleMembers = members.items.filter(isEligibleEngineer);

    function renderMember({ id, displayName, role }: Member) {
        const conflict = overlappingSessions.find((session) => session.engineerId === id);
        return (
            <ChoiceRow
                key={id}
                leading={<Initials id={id} name={displayName} />}
                title={displayName}
                subtitle={conflict ? formatSlot(conflict) : ROLE_LABELS[role]}
                trailing={conflict && <Badge label={sessionText.engineer.busyBadge} tone="amber" />}
                isSelected={id === engineerId}
                onPress={() => onSelect(id)}
            />
        );
    }

    return (
        <Sheet title={sessionText.engineer.assign} subtitle={subtitle} onClose={onClose}>
            <Section footer={sessionText.engineer.footer}>
                <ReadState reads={[members]}>
                    {eligibleMembers.filter(({ role }) => role === 'engineer').map(renderMember)}
                    {eligibleMembers.filter(({ role }) => role !== 'engineer').map(renderMember)}
                    <ChoiceRow
                        title={scheduleText.noEngineer}
                        isSelected={engineerId === null}
                        onPress={() => onSelect(null)}
                    />
                </ReadState>
            </Section>
        </Sheet>
    );
}
