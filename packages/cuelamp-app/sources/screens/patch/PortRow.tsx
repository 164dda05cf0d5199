import { listConnectedPorts, PORT_SIGNAL_LABELS, type Port } from '@cuelamp/core';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { patchText } from '@/text/patch';
import { describeConnections } from './portDescriptions';
import { PortJack, SIGNAL_TONES } from './PortJack';
import { usePatch } from './usePatch';

export function PortRow({ port, title = port.label, onPress }: { port: Port; title?: string; onPress(): void }) {
    const patch = usePatch();
    return (
        <Row
            leading={<PortJack port={port} />}
            title={title}
            subtitle={describeConnections(patch, port) ?? patchText.port.notConnected}
            trailing={<Badge label={PORT_SIGNAL_LABELS[port.signal]} tone={SIGNAL_TONES[port.signal]} />}
            isPending={[port, ...listConnectedPorts(patch.graph, port)].some(({ id }) => patch.isPending(id))}
            onPress={onPress}
        />
    );
}
