import {
    formatPortName,
    getPortDevice,
    listDevicePorts,
    portType,
    portUpdateEdit,
    toCable,
    type Port,
} from '@cuelamp/core';
import { useMemo } from 'react';
import { ChoiceRow } from '@/components/ChoiceRow';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import type { ScreenParams } from '@/navigation/appArea';
import { goBack } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { patchText } from '@/text/patch';
import { MissingRecordScreen } from './MissingRecordScreen';
import { PortPicker } from './PortPicker';
import { usePatch } from './usePatch';

const text = patchText.pair;

function PairPicker({ port }: { port: Port }) {
    const { graph } = usePatch();
    const submitEdit = useSubmitEdit();
    const pairedPort = graph.pairedPortsByPortId.get(port.id);
    const groups = useMemo(() => {
        const ports = listDevicePorts(graph, port.deviceId).filter(({ direction }) => direction !== port.direction);
        return [{ device: getPortDevice(graph, port), ports }];
    }, [graph, port]);

    const [setPair] = useAction(async (otherPort: Port) => {
        const { input, output } = toCable(port, otherPort);
        await submitEdit(portUpdateEdit, { id: input.id, pairedOutputId: output.id });
        goBack();
        showToast(text.paired(input.label, output.label));
    });
    const [clearPair] = useAction(async () => {
        if (pairedPort)
            await submitEdit(portUpdateEdit, { id: toCable(port, pairedPort).input.id, pairedOutputId: null });
        goBack();
        showToast(text.unpaired(port.label));
    });

    function renderCandidate(candidate: Port) {
        const currentPair = graph.pairedPortsByPortId.get(candidate.id);
        return (
            <ChoiceRow
                title={candidate.label}
                subtitle={currentPair && currentPair.id !== port.id ? text.takenBy(currentPair.label) : undefined}
                isSelected={candidate.id === pairedPort?.id}
                onPress={() => setPair(candidate)}
            />
        );
    }

    return (
        <PortPicker
            title={text.title[port.direction]}
            subtitle={formatPortName(graph, port)}
            groups={groups}
            roomId={port.roomId}
            searchLabel={patchText.device.search}
            emptyState={text.noCandidates}
            header={
                <Section>
                    <ChoiceRow
                        title={text.none}
                        subtitle={text.noneHint}
                        isSelected={!pairedPort}
                        onPress={clearPair}
                    />
                </Section>
            }
            renderRow={renderCandidate}
        />
    );
}

export function PortPairScreen({ id }: ScreenParams['PortPair']) {
    const port = usePatch(({ graph }) => graph.ports.get(id));
    return port ? <PairPicker port={port} /> : <MissingRecordScreen recordType={portType} />;
}
