import {
    isPortConnected,
    listDevicePorts,
    portDirectionSchema,
    searchDevicePorts,
    type Device,
    type PatchGraph,
    type Port,
} from '@cuelamp/core';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen, type ListSection } from '@/components/ListScreen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { patchText } from '@/text/patch';
import { PortRow } from './PortRow';
import { usePatch } from './usePatch';

const MIN_SEARCHABLE_PORT_COUNT = 16;

interface DevicePortListProps extends Omit<ScreenHeaderProps, 'toolbar'> {
    device: Device;
    header: ReactNode;
    emptyAction?: ComponentProps<typeof EmptyState>['action'];
    onSelect(port: Port): void;
    /** Sheets. */
    children?: ReactNode;
}

function buildSections(graph: PatchGraph, device: Device, search: string): ListSection<Port>[] {
    return portDirectionSchema.options.map((direction) => {
        const ports = listDevicePorts(graph, device.id).filter((port) => port.direction === direction);
        const usedCount = ports.filter((port) => isPortConnected(graph, port)).length;
        return {
            key: direction,
            title: patchText.directions[direction],
            accessory: patchText.device.usage[direction](usedCount, ports.length),
            items: searchDevicePorts([{ device, ports }], search).flatMap((match) => match.ports),
        };
    });
}

/** A screen with the inputs and outputs of one device. */
export function DevicePortList({ device, header, emptyAction, onSelect, ...screenProps }: DevicePortListProps) {
    const { graph } = usePatch();
    const [search, setSearch] = useState('');
    const sections = useMemo(() => buildSections(graph, device, search), [graph, device, search]);
    const isSearching = search !== '';
    const isSearchable = isSearching || listDevicePorts(graph, device.id).length >= MIN_SEARCHABLE_PORT_COUNT;
    return (
        <ListScreen
            {...screenProps}
            toolbar={
                isSearchable && <SearchField label={patchText.device.search} value={search} onChange={setSearch} />
            }
            header={!isSearching && header}
            sections={sections}
            renderRow={(port) => <PortRow port={port} onPress={() => onSelect(port)} />}
            empty={
                isSearching ? (
                    <EmptyState icon="search-outline" title={patchText.noMatches.title} />
                ) : (
                    <EmptyState icon="radio-button-off-outline" {...patchText.device.noPorts} action={emptyAction} />
                )
            }
        />
    );
}
