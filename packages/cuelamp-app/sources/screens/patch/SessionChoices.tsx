import { addDays, getDayRange, sessionList, toLocalDate } from '@cuelamp/core';
import { useState } from 'react';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { joinDetails } from '@/text/joinDetails';
import { patchText } from '@/text/patch';

const DAY_COUNT = 31;
const INITIAL_ROW_COUNT = 5;

interface SessionChoicesProps {
    roomId: string;
    sessionId: string | null;
    onChange(sessionId: string): void;
}

/** A room's sessions from yesterday to a month ahead, as a single-choice list. */
export function SessionChoices({ roomId, sessionId, onChange }: SessionChoicesProps) {
    const { timezone } = useMembership();
    const { formatDay, formatTimeRange } = useTimeFormat();
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const read = useRecords(sessionList, { roomId, ...getDayRange(addDays(useToday(), -1), DAY_COUNT, timezone) });
    const sessions = read.items.filter(({ status }) => status !== 'cancelled');
    return (
        <Section>
            <ReadState reads={[read]}>
                {sessions.length === 0 && <Row title={patchText.saved.noSessions} titleColor="secondary" />}
                {sessions.slice(0, rowCount).map(({ id, clientName, start, end }) => (
                    <Row
                        key={id}
                        icon={id === sessionId ? 'radio-button-on' : 'radio-button-off'}
                        iconColor={id === sessionId ? 'blue' : 'secondary'}
                        title={clientName}
                        subtitle={joinDetails(formatDay(toLocalDate(start, timezone)), formatTimeRange(start, end))}
                        selection={{ role: 'radio', isChecked: id === sessionId }}
                        onPress={() => onChange(id)}
                    />
                ))}
                {sessions.length > rowCount && (
                    <Row title={commonText.showMore} titleColor="blue" onPress={() => setRowCount(Infinity)} />
                )}
            </ReadState>
        </Section>
    );
}
