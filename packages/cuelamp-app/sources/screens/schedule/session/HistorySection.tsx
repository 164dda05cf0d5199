import { createHistoryEndpoint, memberList, sessionType, type HistoryEntry, type Session } from '@cuelamp/core';
import { useState } from 'react';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useEndpoint } from '@/sync/useEndpoint';
import { useRecordsById } from '@/sync/useRecords';
import { joinDetails } from '@/text/joinDetails';
import { scheduleText } from '@/text/schedule';
import { sessionText } from '@/text/session';
import { useSessionLabels } from '../useSessionLabels';

const COLLAPSED_ENTRY_COUNT = 3;
const historyEndpoint = createHistoryEndpoint(sessionType);
const historyText = sessionText.history;

/** Returns a function that words a history entry, or returns undefined for an edit that changed no value. */
function useDescribeEntry() {
    const { formatSlot, getEngineerName } = useSessionLabels();
    const { formatDayAndTime } = useTimeFormat();
    return ({ before, after }: HistoryEntry<Session>): string | undefined => {
        if (!after) return undefined;
        if (!before) return historyText.booked;
        if (before.status !== after.status)
            return scheduleText.status[after.status === 'cancelled' ? 'cancelled' : 'confirmed'];
        if (before.start !== after.start || before.roomId !== after.roomId)
            return historyText.moved(formatSlot(before));
        if (before.end !== after.end)
            return historyText.endChanged(formatDayAndTime(before.end), formatDayAndTime(after.end));
        if (before.engineerId !== after.engineerId) {
            return after.engineerId
                ? historyText.assigned(getEngineerName(after) ?? sessionText.engineer.label)
                : historyText.unassigned;
        }
        if (before.notes !== after.notes) return historyText.notesEdited;
        return before.clientName === after.clientName ? undefined : historyText.renamed(before.clientName);
    };
}

/** One page of entries, followed on request by the next. The first page starts collapsed. */
function HistoryPage({ sessionId, cursor }: { sessionId: string; cursor?: string }) {
    const { data, ...historyRead } = useEndpoint(historyEndpoint, { id: sessionId, cursor });
    const members = useRecordsById(memberList);
    const { formatDayAndTime } = useTimeFormat();
    const describeEntry = useDescribeEntry();
    const [isExpanded, setIsExpanded] = useState(false);
    if (historyRead.error)
        return <Row icon="cloud-offline-outline" title={historyText.offline} titleColor="secondary" />;

    const rows = (data?.items ?? []).flatMap((entry) => {
        const title = describeEntry(entry);
        const memberName = entry.memberId && members.get(entry.memberId)?.displayName;
        const subtitle = joinDetails(memberName, formatDayAndTime(entry.editedAt));
        return title ? [<Row key={entry.revision} title={title} subtitle={subtitle} />] : [];
    });
    const visibleRows = isExpanded || cursor ? rows : rows.slice(0, COLLAPSED_ENTRY_COUNT);
    const hasEarlierEntries = visibleRows.length < rows.length || Boolean(data?.nextCursor);
    return (
        <ReadState reads={[historyRead]}>
            {visibleRows}
            {hasEarlierEntries && !isExpanded && (
                <Row title={historyText.earlier} titleColor="blue" onPress={() => setIsExpanded(true)} />
            )}
            {isExpanded && data?.nextCursor ? <HistoryPage sessionId={sessionId} cursor={data.nextCursor} /> : null}
        </ReadState>
    );
}

export function HistorySection({ sessionId }: { sessionId: string }) {
    return (
        <Section title={historyText.title}>
            <HistoryPage sessionId={sessionId} />
        </Section>
    );
}
