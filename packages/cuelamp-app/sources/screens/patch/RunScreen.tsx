import { deviceType, formatPortName, toCable } from '@cuelamp/core';
import { useState } from 'react';
import { Callout } from '@/components/Callout';
import { IconButton } from '@/components/IconButton';
import type { ScreenParams } from '@/navigation/appArea';
import { patchText } from '@/text/patch';
import { CablePicker } from './CablePicker';
import { DevicePortList } from './DevicePortList';
import { MissingRecordScreen } from './MissingRecordScreen';
import { RunPreview } from './RunPreview';
import { usePatch } from './usePatch';

const text = patchText.run;

function Instruction({ message }: { message: string }) {
    return <Callout tone="blue" icon="information-circle" message={message} />;
}

/** Three steps: the first port on this device, the port that it connects to, and the number of cables. */
export function RunScreen({ deviceId }: ScreenParams['PortRun']) {
    const { graph } = usePatch();
    const [selection, setSelection] = useState({ nearPortId: '', farPortId: '' });
    const device = graph.devices.get(deviceId);
    const nearPort = graph.ports.get(selection.nearPortId);
    const farPort = graph.ports.get(selection.farPortId);

    if (!device) return <MissingRecordScreen recordType={deviceType} />;
    if (!nearPort) {
        return (
            <DevicePortList
                device={device}
                title={text.title}
                subtitle={device.name}
                header={<Instruction message={text.chooseStart(device.name)} />}
                onSelect={({ id }) => setSelection({ nearPortId: id, farPortId: '' })}
            />
        );
    }

    const startOverButton = (
        <IconButton
            icon="refresh-outline"
            label={text.startOver}
            onPress={() => setSelection({ nearPortId: '', farPortId: '' })}
        />
    );
    if (!farPort) {
        return (
            <CablePicker
                port={nearPort}
                title={text.title}
                subtitle={device.name}
                actions={startOverButton}
                header={<Instruction message={text.chooseEnd(formatPortName(graph, nearPort))} />}
                onSelect={({ input, output }) =>
                    setSelection({ ...selection, farPortId: input === nearPort ? output.id : input.id })
                }
            />
        );
    }
    return <RunPreview firstCable={toCable(nearPort, farPort)} actions={startOverButton} />;
}
