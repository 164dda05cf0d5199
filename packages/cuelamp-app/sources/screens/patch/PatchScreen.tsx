import {
    canEditPatch,
    formatPortName,
    listRoomDevices,
    roomCreateEdit,
    searchDevicePorts,
    type Device,
    type PatchGraph,
    type Port,
    type Room,
} from '@cuelamp/core';
import { useMemo, useState } from 'react';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreen, type ListSection } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import type { ScreenParams } from '@/navigation/appArea';
import { openScreen, setScreenParams } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { patchText } from '@/text/patch';
import { RoomSheet } from '../rooms/RoomSheet';
import { DeviceRow } from './DeviceRow';
import { PortRow } from './PortRow';
import { RoomSummary } from './RoomSummary';
import { useOpenPort } from './useOpenPort';
import { usePatch } from './usePatch';

/** Lists a room's devices that match `search`, then the matching ports of its other devices. */
function buildRoomSections(graph: PatchGraph, room: Room, search: string): ListSection<Device | Port>[] {
    const matches = searchDevicePorts(listRoomDevices(graph, [room.id]), search);
    const devices = matches.filter(({ isDeviceMatch }) => isDeviceMatch).map(({ device }) => device);
    const ports = matches.filter(({ isDeviceMatch }) => !isDeviceMatch).flatMap((match) => match.ports);
    // Only a search lists more than one room.
    const accessory = search === '' ? undefined : room.name;
    return [
        { key: `${room.id}/devices`, title: patchText.devices, accessory, items: devices },
        { key: `${room.id}/ports`, title: patchText.ports, accessory, items: ports },
    ];
}

function RoomPatch({ room }: { room: Room }) {
    const { graph, activeRooms, reads } = usePatch();
    const canEdit = canEditPatch(useMembership());
    const openPort = useOpenPort();
    const [search, setSearch] = useState('');
    const isSearching = search.trim() !== '';

    const sections = useMemo(() => {
        const otherRooms = isSearching ? activeRooms.filter(({ id }) => id !== room.id) : [];
        return [room, ...otherRooms].flatMap((searchedRoom) => buildRoomSections(graph, searchedRoom, search));
    }, [graph, activeRooms, room, search, isSearching]);
    const hasRows = sections.some(({ items }) => items.length > 0);
    const addDevice = () => openScreen('DeviceAdd', { roomId: room.id });

    return (
        <ListScreen
            title={patchText.title}
            actions={canEdit && <IconButton icon="add" size={28} label={patchText.addDevice} onPress={addDevice} />}
            toolbar={
                <>
                    <ChipGroup
                        isScrollable
                        label={patchText.room}
                        options={activeRooms.map(({ id, name }) => ({ value: id, label: name }))}
                        value={room.id}
                        onChange={(roomId) => setScreenParams<'Patch'>({ roomId })}
                    />
                    <SearchField label={patchText.search} value={search} onChange={setSearch} />
                </>
            }
            header={hasRows && !isSearching && <RoomSummary room={room} />}
            sections={sections}
            renderRow={(record) =>
                'kind' in record ? (
                    <DeviceRow device={record} />
                ) : (
                    <PortRow port={record} title={formatPortName(graph, record)} onPress={() => openPort(record)} />
                )
            }
            empty={
                <ReadState reads={reads}>
                    {isSearching ? (
                        <EmptyState icon="search-outline" {...patchText.noMatches} />
                    ) : (
                        <EmptyState
                            icon="git-network-outline"
                            title={patchText.noDevices.title}
                            message={canEdit ? patchText.noDevices.message : patchText.noDevices.readOnlyMessage}
                            action={canEdit && { label: patchText.addDevice, onPress: addDevice }}
                        />
                    )}
                </ReadState>
            }
        />
    );
}

function NoRoomsScreen() {
    const { reads } = usePatch();
    const canAddRoom = roomCreateEdit.isAllowed(useMembership());
    const [isAddingRoom, setIsAddingRoom] = useState(false);
    return (
        <Screen title={patchText.title}>
            <ReadState reads={reads}>
                <EmptyState
                    icon="git-network-outline"
                    title={patchText.noRooms.title}
                    message={canAddRoom ? patchText.noRooms.message : patchText.noRooms.readOnlyMessage}
                    action={canAddRoom && { label: patchText.noRooms.action, onPress: () => setIsAddingRoom(true) }}
                />
            </ReadState>
            {isAddingRoom && <RoomSheet onClose={() => setIsAddingRoom(false)} />}
        </Screen>
    );
}

export function PatchScreen({ roomId }: ScreenParams['Patch']) {
    const { activeRooms } = usePatch();
    const room = activeRooms.find(({ id }) => id === roomId) ?? activeRooms[0];
    return room ? <RoomPatch room={room} /> : <NoRoomsScreen />;
}
