import { canEditPatch, deviceType, isPortConnected, listDevicePorts, type Device, type Port } from '@cuelamp/core';
import { startTransition, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import type { ScreenParams } from '@/navigation/appArea';
import { useMembership } from '@/sync/WorkspaceProvider';
import { patchText } from '@/text/patch';
import { DeviceFormSheet } from './DeviceFormSheet';
import { DeviceOptionsSheet } from './DeviceOptionsSheet';
import { DevicePortList } from './DevicePortList';
import { MissingRecordScreen } from './MissingRecordScreen';
import { PortsAddSheet } from './PortsAddSheet';
import { SignalPathStrip } from './SignalPathStrip';
import { useOpenPort } from './useOpenPort';
import { usePatch } from './usePatch';

type DeviceSheet = 'options' | 'addPorts' | 'rename' | 'duplicate';

function DeviceDetail({ device }: { device: Device }) {
    const { graph } = usePatch();
    const canEdit = canEditPatch(useMembership());
    const openPort = useOpenPort();
    const [sheet, setSheet] = useState<DeviceSheet>();
    const [lastPortId, setLastPortId] = useState<string>();

    const connectedPorts = listDevicePorts(graph, device.id).filter((port) => isPortConnected(graph, port));
    const tracedPort = connectedPorts.find(({ id }) => id === lastPortId) ?? connectedPorts[0];
    const closeSheet = () => setSheet(undefined);
    const addPorts = () => setSheet('addPorts');

    function selectPort(port: Port): void {
        openPort(port);
        // A transition, so that rendering this list again does not delay the picker.
        startTransition(() => setLastPortId(port.id));
    }

    return (
        <DevicePortList
            device={device}
            title={device.name}
            actions={
                canEdit && (
                    <>
                        <IconButton
                            icon="ellipsis-horizontal"
                            label={patchText.device.options}
                            onPress={() => setSheet('options')}
                        />
                        <IconButton icon="add" size={28} label={patchText.device.addPorts} onPress={addPorts} />
                    </>
                )
            }
            header={tracedPort && <SignalPathStrip port={tracedPort} />}
            emptyAction={canEdit && { label: patchText.device.addPorts, onPress: addPorts }}
            onSelect={selectPort}
        >
            {sheet === 'options' && <DeviceOptionsSheet device={device} onOpenForm={setSheet} onClose={closeSheet} />}
            {sheet === 'addPorts' && <PortsAddSheet device={device} onClose={closeSheet} />}
            {(sheet === 'rename' || sheet === 'duplicate') && (
                <DeviceFormSheet device={device} mode={sheet} onClose={closeSheet} />
            )}
        </DevicePortList>
    );
}

export function DeviceScreen({ id }: ScreenParams['Device']) {
    const device = usePatch(({ graph }) => graph.devices.get(id));
    return device ? <DeviceDetail device={device} /> : <MissingRecordScreen recordType={deviceType} />;
}
