import { formatDuration, getShiftDurationMs, isShiftFlagged, memberList, ROLE_LABELS } from '@cuelamp/core';
import { Initials } from '@/components/Initials';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecordsById } from '@/sync/useRecords';
import { joinDetails } from '@/text/joinDetails';
import { todayText } from '@/text/today';
import { useOpenShifts } from './useOpenShifts';

export function OnShiftSection() {
    const openShifts = useOpenShifts();
    const members = useRecordsById(memberList);
    const now = useNow();
    const { formatDayAndTime } = useTimeFormat();
    return (
        <Section title={todayText.onShift} accessory={String(openShifts.items.length)}>
            <ReadState reads={[openShifts]}>
                {openShifts.items.length === 0 && (
                    <Row icon="moon-outline" title={todayText.nobodyOnShift} titleColor="secondary" />
                )}
                {openShifts.items.map((shift) => {
                    const member = members.get(shift.memberId);
                    if (!member) return null;
                    return (
                        <Row
                            key={shift.id}
                            leading={<Initials id={member.id} name={member.displayName} />}
                            title={member.displayName}
                            subtitle={joinDetails(
                                ROLE_LABELS[member.role],
                                todayText.sinceInline(formatDayAndTime(shift.clockIn)),
                            )}
                            figure={formatDuration(getShiftDurationMs(shift, now))}
                            figureColor={isShiftFlagged(shift, now) ? 'amber' : 'text'}
                            isPending={openShifts.isPending(shift.id)}
                        />
                    );
                })}
            </ReadState>
        </Section>
    );
}
