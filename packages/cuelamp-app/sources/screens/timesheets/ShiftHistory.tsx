import {
    createHistoryEndpoint,
    shiftClockInEdit,
    shiftClockOutEdit,
    shiftType,
    type HistoryEntry,
    type Shift,
} from '@cuelamp/core';
import { Callout } from '@/components/Callout';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useEndpoint } from '@/sync/useEndpoint';
import { commonText } from '@/text/common';
import { describeError } from '@/text/errors';
import { joinDetails } from '@/text/joinDetails';
import { timesheetsText } from '@/text/timesheets';
import { useShiftFormat } from './useShiftFormat';

const text = timesheetsText.history;
const shiftHistoryEndpoint = createHistoryEndpoint(shiftType);
const PUNCH_LABELS = { [shiftClockInEdit.name]: text.clockedIn, [shiftClockOutEdit.name]: text.clockedOut };

function HistoryRow({
    entry: { editName, summary, memberId, editedAt, before, after },
}: {
    entry: HistoryEntry<Shift>;
}) {
    const { formatDayAndTime } = useTimeFormat();
    const { getMemberName, formatShiftDay, formatShiftTimes } = useShiftFormat();
    const punchLabel = PUNCH_LABELS[editName];
    const attribution = joinDetails(memberId && getMemberName(memberId), formatDayAndTime(editedAt));
    const previousTimes =
        before && !punchLabel && text.previousTimes(formatShiftDay(before.clockIn), formatShiftTimes(before));
    return (
        <Row
            title={punchLabel && after ? `${punchLabel} ${text.sources[after.source]}` : (summary ?? text.otherChange)}
            subtitle={previousTimes ? `${previousTimes}\n${attribution}` : attribution}
        />
    );
}

/** While `isQueued`, the shift may not exist on the server, so nothing is fetched. */
export function ShiftHistory({ shiftId, isQueued }: { shiftId: string; isQueued: boolean }) {
    const history = useEndpoint(shiftHistoryEndpoint, { id: shiftId }, { isEnabled: !isQueued });
    const entries = history.data?.items ?? [];
    if (history.error) {
        return (
            <Callout
                tone="secondary"
                title={text.unavailable}
                message={describeError(history.error, commonText.notCached)}
            />
        );
    }
    if (entries.length === 0 && !history.isLoading) return null;
    return (
        <Section title={text.title}>
            <ReadState reads={[history]}>
                {entries.map((entry) => (
                    <HistoryRow key={entry.revision} entry={entry} />
                ))}
            </ReadState>
        </Section>
    );
}
