import { searchDevicePorts, type DevicePorts, type Port } from '@cuelamp/core';
import { useMemo, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { patchText } from '@/text/patch';
import { usePatch } from './usePatch';

/** The list computes a layout for every row that it is given, so a large studio is passed to it in pages. */
const DEVICES_PER_PAGE = 20;

export interface PickerScreenProps extends Omit<ScreenHeaderProps, 'toolbar'> {
    /** Hidden during a search, so that the results stay above the keyboard. */
    header: ReactNode;
    /** Sheets. */
    children?: ReactNode;
}

interface PortPickerProps extends PickerScreenProps {
    groups: DevicePorts[];
    /** A device in any other room is marked as a tie line. */
    roomId: string;
    searchLabel: string;
    /** Shown when `groups` is empty. */
    emptyState: Omit<ComponentProps<typeof EmptyState>, 'icon'>;
    renderRow(port: Port): ReactElement;
}

/** A screen with a searchable list of ports, grouped by device. */
export function PortPicker({ groups, roomId, searchLabel, emptyState, header, ...listProps }: PortPickerProps) {
    const roomsById = usePatch((patch) => patch.roomsById);
    const [search, setSearch] = useState('');
    const [deviceCount, setDeviceCount] = useState(DEVICES_PER_PAGE);
    const sections = useMemo(
        () =>
            searchDevicePorts(groups, search).map(({ device, ports }) => {
                const otherRoom = device.roomId === roomId ? undefined : roomsById.get(device.roomId);
                const accessory = otherRoom && patchText.port.tieLine(otherRoom.name);
                return { key: device.id, title: device.name, accessory, items: ports };
            }),
        [groups, search, roomId, roomsById],
    );
    const hasNextPage = sections.length > deviceCount;

    async function fetchNextPage(): Promise<void> {
        if (hasNextPage) setDeviceCount(deviceCount + DEVICES_PER_PAGE);
    }

    return (
        <ListScreen
            {...listProps}
            toolbar={<SearchField label={searchLabel} value={search} onChange={setSearch} />}
            header={search === '' && header}
            sections={sections.slice(0, deviceCount)}
            paging={{ hasNextPage, fetchNextPage }}
            empty={<EmptyState icon="search-outline" {...(search === '' ? emptyState : patchText.noMatches)} />}
        />
    );
}
