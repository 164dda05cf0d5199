import {
    formatDuration,
    getDurationMs,
    HOUR_MS,
    MINUTE_MS,
    type ChecklistKind,
    type ChecklistProgress,
    type Session,
} from '@cuelamp/core';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { prepText } from '@/text/prep';

const COUNTDOWN_THRESHOLD_MS = 6 * HOUR_MS;

interface ChecklistProgressSectionProps {
    session: Session;
    kind: ChecklistKind;
    progress: ChecklistProgress;
}

/** "Starts in 18m", "Starts Fri 14:00", "Ends in 1h 5m" or "Ended 16:00". */
function useTimingLabel({ start, end }: Session): string {
    const now = useNow();
    const { formatDayAndTime } = useTimeFormat();
    const { starts, startsIn, ends, endsIn, ended } = prepText.timing;
    if (now >= end) return ended(formatDayAndTime(end));

    const hasStarted = now >= start;
    const remainingMs = getDurationMs(now, hasStarted ? end : start);
    if (remainingMs > COUNTDOWN_THRESHOLD_MS)
        return hasStarted ? ends(formatDayAndTime(end)) : starts(formatDayAndTime(start));
    const countdown = formatDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
    return hasStarted ? endsIn(countdown) : startsIn(countdown);
}

export function ChecklistProgressSection({ session, kind, progress }: ChecklistProgressSectionProps) {
    const timingLabel = useTimingLabel(session);
    const { zoneNote } = useTimeFormat();
    return (
        <Section isPadded footer={zoneNote}>
            <Inline isSpread>
                <AppText variant="strong" color={progress.isFinished ? 'green' : 'text'}>
                    {prepText.progressHeading(progress)}
                </AppText>
                <AppText variant="detail" color="secondary" align="right">
                    {timingLabel}
                </AppText>
            </Inline>
            <ProgressBar value={progress.doneCount} total={progress.itemCount} label={prepText.checklistTitles[kind]} />
        </Section>
    );
}
