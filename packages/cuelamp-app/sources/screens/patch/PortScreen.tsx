import { getPortDevice, listConnectedPorts, portType, toCable, type Cable, type Port } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import type { ScreenParams } from '@/navigation/appArea';
import { goBack, openScreen } from '@/navigation/navigate';
import { patchText } from '@/text/patch';
import { CablePicker } from './CablePicker';
import { MissingRecordScreen } from './MissingRecordScreen';
import { describePort } from './portDescriptions';
import { PortEditSheet } from './PortEditSheet';
import { PortJack } from './PortJack';
import { usePatch } from './usePatch';
import { usePatchActions } from './usePatchActions';

const text = patchText.port;

function ConnectionsSection({ port, onDisconnect }: { port: Port; onDisconnect(cable: Cable): void }) {
    const patch = usePatch();
    const connectedPorts = listConnectedPorts(patch.graph, port);
    const isReplacing = port.direction === 'input' && connectedPorts.length > 0;
    return (
        <Section
            title={text.connectedTitle[port.direction]}
            footer={isReplacing ? text.replaceHint : text.connectHint[port.direction]}
        >
            {connectedPorts.length === 0 && (
                <Row leading={<PortJack port={port} />} title={text.notConnected} titleColor="secondary" />
            )}
            {connectedPorts.map((connectedPort) => {
                const name = describePort(patch, connectedPort, port.roomId);
                return (
                    <Row
                        key={connectedPort.id}
                        leading={<PortJack port={connectedPort} />}
                        title={name}
                        action={
                            <Button
                                variant="secondary"
                                size="small"
                                label={text.disconnect}
                                accessibilityLabel={text.disconnectFrom(name)}
                                onPress={() => onDisconnect(toCable(port, connectedPort))}
                            />
                        }
                    />
                );
            })}
        </Section>
    );
}

function PortDetail({ port }: { port: Port }) {
    const { graph } = usePatch();
    const { connectCable, disconnectCable } = usePatchActions();
    const [isEditing, setIsEditing] = useState(false);
    const [submitChange] = useAction(async (applyChange: () => Promise<void>) => {
        await applyChange();
        goBack();
    });
    return (
        <CablePicker
            port={port}
            title={port.label}
            subtitle={getPortDevice(graph, port).name}
            actions={
                <>
                    <IconButton
                        icon="git-network-outline"
                        label={patchText.path.title}
                        onPress={() => openScreen('SignalPath', { portId: port.id })}
                    />
                    <IconButton icon="create-outline" label={text.edit} onPress={() => setIsEditing(true)} />
                </>
            }
            header={
                <ConnectionsSection port={port} onDisconnect={(cable) => submitChange(() => disconnectCable(cable))} />
            }
            onSelect={(cable) => submitChange(() => connectCable(cable))}
        >
            {isEditing && <PortEditSheet port={port} onClose={() => setIsEditing(false)} />}
        </CablePicker>
    );
}

export function PortScreen({ id }: ScreenParams['Port']) {
    const port = usePatch(({ graph }) => graph.ports.get(id));
    return port ? <PortDetail port={port} /> : <MissingRecordScreen recordType={portType} />;
}
