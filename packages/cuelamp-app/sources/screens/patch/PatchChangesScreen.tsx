import {
    createHistoryEndpoint,
    memberList,
    patchArea,
    roomType,
    toLocalDate,
    type HistoryEntry,
    type Room,
} from '@cuelamp/core';
import { EmptyState } from '@/components/EmptyState';
import { Initials } from '@/components/Initials';
import { ListScreen } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { ScreenParams } from '@/navigation/appArea';
import { useEndpoint } from '@/sync/useEndpoint';
import { useRecordsById } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { patchText } from '@/text/patch';
import { MissingRecordScreen } from './MissingRecordScreen';
import { usePatch } from './usePatch';

/** A room's history also lists the patch edits that touch the room. */
const roomHistoryEndpoint = { ...createHistoryEndpoint(roomType), dependsOn: patchArea.recordTypes };

function listPatchChanges(entries: HistoryEntry<Room>[], timezone: string) {
    return entries
        .flatMap(({ editName, revision, summary, memberId, editedAt }) => {
            const edit = patchArea.edits.find(({ name }) => name === editName);
            if (!edit) return [];
            const date = toLocalDate(editedAt, timezone);
            return { id: String(revision), summary: summary ?? edit.title, memberId, editedAt, date };
        })
        .sort((left, right) => Date.parse(right.editedAt) - Date.parse(left.editedAt));
}

function PatchChangeList({ room }: { room: Room }) {
    const { timezone } = useMembership();
    const members = useRecordsById(memberList);
    const { formatDay, formatTime, zoneNote } = useTimeFormat();
    const history = useEndpoint(roomHistoryEndpoint, { id: room.id });

    const changes = listPatchChanges(history.data?.items ?? [], timezone);
    const sections = [...new Set(changes.map(({ date }) => date))].map((date, index) => ({
        key: date,
        title: formatDay(date),
        accessory: index === 0 ? zoneNote : undefined,
        items: changes.filter((change) => change.date === date),
    }));
    return (
        <ListScreen
            title={patchText.changes.title}
            subtitle={room.name}
            sections={sections}
            renderRow={({ summary, memberId, editedAt }) => {
                const member = memberId ? members.get(memberId) : undefined;
                return (
                    <Row
                        leading={member && <Initials id={member.id} name={member.displayName} />}
                        title={joinDetails(member?.displayName, formatTime(editedAt))}
                        subtitle={summary}
                    />
                );
            }}
            empty={
                <ReadState reads={[history]}>
                    <EmptyState icon="time-outline" {...patchText.changes.empty} />
                </ReadState>
            }
        />
    );
}

export function PatchChangesScreen({ roomId }: ScreenParams['PatchChanges']) {
    const room = usePatch(({ roomsById }) => roomsById.get(roomId));
    return room ? <PatchChangeList room={room} /> : <MissingRecordScreen recordType={roomType} />;
}
