import {
    createHistoryEndpoint,
    shiftClockInEdit,
    shiftClockOutEdit,
    shiftType,
    type HistoryEntry,
    type Shift,
} from '@cuelamp/core';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { ReadState } from '@/components/ReadState';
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

function HistoryLine({
    entry: { editName, summary, memberId, editedAt, before, after },
}: {
    entry: HistoryEntry<Shift>;
}) {
    const { formatDayAndTime } = useTimeFormat();
    const { getMemberName, formatShiftDay, formatShiftTimes } = useShiftFormat();
    const punchLabel = PUNCH_LABELS[editName];
    return (
        <View accessible>
            <AppText variant="detail">
                {punchLabel && after ? `${punchLabel} ${text.sources[after.source]}` : (summary ?? text.otherChange)}
            </AppText>
            {before && !punchLabel ? (
                <AppText variant="detail" color="amber">
                    {text.previousTimes(formatShiftDay(before.clockIn), formatShiftTimes(before))}
                </AppText>
            ) : null}
            <AppText variant="caption" color="secondary">
                {joinDetails(memberId && getMemberName(memberId), formatDayAndTime(editedAt))}
            </AppText>
        </View>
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
        <Section title={text.title} isPadded>
            <ReadState reads={[history]}>
                {entries.map((entry) => (
                    <HistoryLine key={entry.revision} entry={entry} />
                ))}
            </ReadState>
        </Section>
    );
}
