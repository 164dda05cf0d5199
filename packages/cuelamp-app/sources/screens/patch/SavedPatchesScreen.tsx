import {
    canEditPatch,
    planRecall,
    roomType,
    savedPatchList,
    toLocalDate,
    type Room,
    type SavedPatch,
    type SavedPatchKind,
} from '@cuelamp/core';
import { useState } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { Row, type RowProps } from '@/components/Row';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { ScreenParams } from '@/navigation/appArea';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { patchText } from '@/text/patch';
import { MissingRecordScreen } from './MissingRecordScreen';
import { PatchSaveSheet } from './PatchSaveSheet';
import { usePatch } from './usePatch';

const text = patchText.saved;

const KIND_ICONS: Record<SavedPatchKind, Pick<RowProps, 'icon' | 'iconColor'>> = {
    default: { icon: 'home-outline', iconColor: 'green' },
    named: { icon: 'bookmark-outline', iconColor: 'blue' },
    session: { icon: 'calendar-outline', iconColor: 'violet' },
};

function SavedPatchRow({ savedPatch, isPending }: { savedPatch: SavedPatch; isPending: boolean }) {
    const { graph } = usePatch();
    const { timezone } = useMembership();
    const { formatDay } = useTimeFormat();
    const { id, kind, name, cables, savedAt } = savedPatch;
    return (
        <Row
            {...KIND_ICONS[kind]}
            title={name}
            subtitle={joinDetails(patchText.cableCount(cables.length), formatDay(toLocalDate(savedAt, timezone)))}
            trailing={planRecall(graph, savedPatch).isCurrent && <Badge label={text.current} tone="green" />}
            isPending={isPending}
            onPress={() => openScreen('SavedPatch', { id })}
        />
    );
}

function SavedPatchList({ room }: { room: Room }) {
    const canEdit = canEditPatch(useMembership());
    const [isSaving, setIsSaving] = useState(false);
    const roomPatches = useRecords(savedPatchList, { roomId: room.id, isForSession: false });
    const sessionPatches = useRecords(savedPatchList, { roomId: room.id, isForSession: true }, { isPaged: true });
    const savedPatches = [...roomPatches.items, ...sessionPatches.items];
    const sections = (['default', 'named', 'session'] as const).map((kind) => ({
        key: kind,
        title: text.sections[kind],
        items: savedPatches.filter((savedPatch) => savedPatch.kind === kind),
    }));
    return (
        <ListScreen
            title={text.title}
            subtitle={room.name}
            header={canEdit && <Button icon="bookmark-outline" label={text.save} onPress={() => setIsSaving(true)} />}
            sections={sections}
            paging={sessionPatches}
            renderRow={(savedPatch) => (
                <SavedPatchRow savedPatch={savedPatch} isPending={roomPatches.isPending(savedPatch.id)} />
            )}
            empty={
                <ReadState reads={[roomPatches, sessionPatches]}>
                    <EmptyState icon="bookmark-outline" {...text.empty} />
                </ReadState>
            }
        >
            {isSaving && <PatchSaveSheet room={room} savedPatches={savedPatches} onClose={() => setIsSaving(false)} />}
        </ListScreen>
    );
}

export function SavedPatchesScreen({ roomId }: ScreenParams['SavedPatches']) {
    const { roomsById, isLoaded } = usePatch();
    const room = roomsById.get(roomId);
    return room && isLoaded ? <SavedPatchList room={room} /> : <MissingRecordScreen recordType={roomType} />;
}
