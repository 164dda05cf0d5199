import { isSessionUnprepared, type ChecklistKind, type ChecklistProgress, type Session } from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { prepText } from '@/text/prep';
import { scheduleText } from '@/text/schedule';

/** A session and the checklist to work on now. `id` is the session's. */
export interface PrepEntry {
    id: string;
    session: Session;
    startDate: string;
    kind: ChecklistKind;
    progress: ChecklistProgress;
    isPending: boolean;
}

function ProgressSummary({ entry: { kind, progress }, isUrgent }: { entry: PrepEntry; isUrgent: boolean }) {
    if (progress.isFinished) return <Badge label={prepText.finished[kind]} tone="green" />;
    return (
        <Stack gap="xs" style={styles.summary}>
            <AppText
                variant={isUrgent ? 'captionStrong' : 'caption'}
                color={isUrgent ? 'amber' : 'secondary'}
                align="right"
                maxFontSizeMultiplier={1.4}
            >
                {joinDetails(prepText.kinds[kind], prepText.progress(progress))}
            </AppText>
            <ProgressBar
                value={progress.doneCount}
                total={progress.itemCount}
                label={prepText.checklistTitles[kind]}
                color={isUrgent ? 'amber' : 'green'}
            />
        </Stack>
    );
}

export function PrepRow({ entry, roomName, now }: { entry: PrepEntry; roomName: string | undefined; now: string }) {
    const { formatDay, formatTimeRange } = useTimeFormat();
    const { session, startDate, kind, progress, isPending } = entry;
    // The other rows stand under a heading that says when they are.
    const showsDate = progress.isFinished || session.end <= now;
    return (
        <Row
            title={session.clientName}
            maxTitleLines={2}
            subtitle={joinDetails(
                showsDate && formatDay(startDate),
                formatTimeRange(session.start, session.end),
                roomName,
                session.status === 'tentative' && scheduleText.status.tentative,
            )}
            trailing={<ProgressSummary entry={entry} isUrgent={isSessionUnprepared(session, progress, now)} />}
            hasChevron={false}
            isPending={isPending}
            onPress={() => openScreen('Checklist', { sessionId: session.id, kind })}
        />
    );
}

const styles = StyleSheet.create({ summary: { minWidth: 96 } });
