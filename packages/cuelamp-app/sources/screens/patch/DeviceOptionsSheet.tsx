import { deviceDeleteEdit, listCables, toDeviceKind, type Device } from '@cuelamp/core';
import { Sheet } from '@/components/overlays/Sheet';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { patchText } from '@/text/patch';
import type { DeviceFormMode } from './DeviceFormSheet';
import { useDeleteAction } from './useDeleteAction';
import { usePatch } from './usePatch';

const text = patchText.device;

interface DeviceOptionsSheetProps {
    device: Device;
    onOpenForm(mode: DeviceFormMode): void;
    onClose(): void;
}

export function DeviceOptionsSheet({ device, onOpenForm, onClose }: DeviceOptionsSheetProps) {
    const { graph, roomsById } = usePatch();
    const deleteDevice = useDeleteAction({
        edit: deviceDeleteEdit,
        id: device.id,
        name: device.name,
        message: patchText.deletion.message(listCables(graph, ({ deviceId }) => deviceId === device.id).length),
    });

    function openRun(): void {
        onClose();
        openScreen('PortRun', { deviceId: device.id });
    }

    return (
        <Sheet
            title={device.name}
            subtitle={joinDetails(patchText.kinds[toDeviceKind(device.kind)], roomsById.get(device.roomId)?.name)}
            onClose={onClose}
        >
            <Section>
                <Row
                    icon="reorder-four-outline"
                    iconColor="blue"
                    title={text.connectRun}
                    subtitle={text.connectRunHint}
                    onPress={openRun}
                />
                <Row
                    icon="copy-outline"
                    iconColor="violet"
                    title={text.duplicate}
                    subtitle={text.duplicateHint}
                    onPress={() => onOpenForm('duplicate')}
                />
                <Row icon="create-outline" iconColor="green" title={text.rename} onPress={() => onOpenForm('rename')} />
            </Section>
            <Section>
                <Row icon="trash-outline" title={text.delete} titleColor="red" onPress={deleteDevice} />
            </Section>
        </Sheet>
    );
}
