import { isCableConnected, listCompatiblePorts, toCable, type Cable, type Port } from '@cuelamp/core';
import { useMemo } from 'react';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { openScreen } from '@/navigation/navigate';
import { patchText } from '@/text/patch';
import { describeConnections, describeReplacedSource } from './portDescriptions';
import { PortJack } from './PortJack';
import { PortPicker, type PickerScreenProps } from './PortPicker';
import { usePatch, type PatchState } from './usePatch';

const text = patchText.port;

interface CablePickerProps extends PickerScreenProps {
    port: Port;
    onSelect(cable: Cable): void;
}

function describeCandidate(patch: PatchState, cable: Cable, candidate: Port): string {
    if (isCableConnected(patch.graph, cable)) return text.connected;
    if (candidate.direction === 'output') return describeConnections(patch, candidate) ?? text.free;
    const replacedSource = describeReplacedSource(patch, cable);
    return replacedSource ? text.replaces(replacedSource) : text.free;
}

/** A screen for choosing the other end of a cable that starts or ends at `port`. */
export function CablePicker({ port, onSelect, ...screenProps }: CablePickerProps) {
    const patch = usePatch();
    const { graph, activeRooms } = patch;
    const groups = useMemo(() => {
        const roomIds = activeRooms.map(({ id }) => id);
        return listCompatiblePorts(graph, port, roomIds);
    }, [graph, port, activeRooms]);

    function renderCandidate(candidate: Port) {
        const cable = toCable(port, candidate);
        return (
            <Row
                leading={<PortJack port={candidate} />}
                title={candidate.label}
                subtitle={describeCandidate(patch, cable, candidate)}
                trailing={isCableConnected(graph, cable) && <Icon name="checkmark" size={20} color="blue" />}
                hasChevron={false}
                onPress={() => onSelect(cable)}
            />
        );
    }

    return (
        <PortPicker
            {...screenProps}
            groups={groups}
            roomId={port.roomId}
            searchLabel={text.search[port.direction]}
            emptyState={{
                title: text.noCandidates.title,
                message: text.noCandidates[port.direction],
                action: { label: patchText.addDevice, onPress: () => openScreen('DeviceAdd', { roomId: port.roomId }) },
            }}
            renderRow={renderCandidate}
        />
    );
}
