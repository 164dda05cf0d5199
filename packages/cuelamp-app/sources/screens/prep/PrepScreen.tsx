import {
    canEditSchedule,
    checklistTemplateList,
    checklistTemplateSaveEdit,
    getCurrentChecklistKind,
    listDates,
    toLocalDate,
} from '@cuelamp/core';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreen, type ListSection } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { useNow, useToday } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { bookingText } from '@/text/booking';
import { navigationText } from '@/text/navigation';
import { prepText } from '@/text/prep';
import { useSessionLabels } from '../schedule/useSessionLabels';
import { DAYS_PER_WEEK } from '../schedule/useWeekSessions';
import { PrepRow, type PrepEntry } from './PrepRow';
import { TemplateSetupSection } from './TemplateSetupSection';
import { useChecklists } from './useChecklists';
import { usePrepSessions } from './usePrepSessions';

/** Groups each session's current checklist: unfinished ones soonest first, then the finished ones from today on. */
function usePrepSections() {
    const { timezone } = useMembership();
    const now = useNow();
    const today = useToday();
    const { formatDay } = useTimeFormat();
    const { sessions, reads: sessionReads } = usePrepSessions();
    const { getProgress, isPending, reads: checklistReads } = useChecklists();

    const entries = sessions.flatMap((session): PrepEntry[] => {
        const { id } = session;
        const kind = getCurrentChecklistKind(session, getProgress(id, 'arrival'), now);
        if (!kind) return [];
        const startDate = toLocalDate(session.start, timezone);
        return [{ id, session, startDate, kind, progress: getProgress(id, kind), isPending: isPending(id, kind) }];
    });
    const unfinishedEntries = entries.filter(({ progress }) => !progress.isFinished);
    const sections: ListSection<PrepEntry>[] = [
        {
            key: 'closeout',
            title: prepText.sections.closeout,
            items: unfinishedEntries.filter(({ session, progress }) => session.end <= now && progress.itemCount > 0),
        },
        {
            key: 'current',
            title: prepText.sections.current,
            items: unfinishedEntries.filter(({ session }) => session.start <= now && session.end > now),
        },
        ...listDates(today, DAYS_PER_WEEK).map((date) => ({
            key: date,
            title: formatDay(date),
            items: unfinishedEntries.filter(({ session, startDate }) => session.start > now && startDate === date),
        })),
        {
            key: 'finished',
            title: prepText.sections.finished,
            items: entries.filter(
                ({ session, progress }) => progress.isFinished && toLocalDate(session.end, timezone) >= today,
            ),
        },
    ];
    return { sections, reads: [...sessionReads, ...checklistReads] };
}

export function PrepScreen() {
    const membership = useMembership();
    const now = useNow();
    const { zoneNote } = useTimeFormat();
    const { getRoomName } = useSessionLabels();
    const { sections, reads } = usePrepSections();
    const templates = useRecords(checklistTemplateList, {});
    const hasNoTemplates = templates.isComplete && templates.items.every(({ items }) => items.length === 0);

    return (
        <ListScreen
            title={navigationText.tabs.Prep}
            subtitle={zoneNote}
            actions={
                checklistTemplateSaveEdit.isAllowed(membership) && (
                    <IconButton
                        icon="options-outline"
                        label={prepText.templates.title}
                        onPress={() => openScreen('ChecklistTemplates')}
                    />
                )
            }
            header={hasNoTemplates && <TemplateSetupSection kind="arrival" />}
            sections={templates.isLoading ? [] : sections}
            renderRow={(entry) => <PrepRow entry={entry} roomName={getRoomName(entry.session)} now={now} />}
            empty={
                <ReadState reads={reads}>
                    <EmptyState
                        icon="checkbox-outline"
                        {...prepText.empty}
                        action={
                            canEditSchedule(membership) && {
                                label: bookingText.title,
                                onPress: () => openScreen('NewBooking'),
                            }
                        }
                    />
                </ReadState>
            }
        />
    );
}
