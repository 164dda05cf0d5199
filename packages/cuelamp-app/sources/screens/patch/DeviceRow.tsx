import { isPortConnected, listDevicePorts, toDeviceKind, type Device } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { patchText } from '@/text/patch';
import { DeviceIcon } from './DeviceIcon';
import { usePatch } from './usePatch';

export function DeviceRow({ device }: { device: Device }) {
    const { graph, isPending } = usePatch();
    const ports = listDevicePorts(graph, device.id);
    const usedCount = ports.filter((port) => isPortConnected(graph, port)).length;
    const kind = toDeviceKind(device.kind);
    const isKindInformative = kind !== 'other' && !device.name.includes(patchText.kinds[kind]);
    return (
        <Row
            leading={<DeviceIcon kind={device.kind} />}
            title={device.name}
            subtitle={joinDetails(
                isKindInformative && patchText.kinds[kind],
                patchText.portUsage(usedCount, ports.length),
            )}
            isPending={isPending(device.id) || ports.some(({ id }) => isPending(id))}
            onPress={() => openScreen('Device', { id: device.id })}
        />
    );
}
