import {
    formatPortName,
    listConnectedPorts,
    portType,
    traceSignalPath,
    type Port,
    type SignalStage,
} from '@cuelamp/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListScreen } from '@/components/ListScreen';
import { Tappable } from '@/components/Tappable';
import type { ScreenParams } from '@/navigation/appArea';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { patchText } from '@/text/patch';
import type { Tone } from '@/theme';
import { DeviceIcon } from './DeviceIcon';
import { MissingRecordScreen } from './MissingRecordScreen';
import { SIGNAL_TONES } from './PortJack';
import { formatStagePorts, isTracedStage } from './signalStages';
import { usePatch } from './usePatch';

const text = patchText.path;

interface DrawnStage extends SignalStage {
    hasCableAbove: boolean;
    isFirst: boolean;
    isLast: boolean;
}

/** The cable that feeds `input`, drawn as a downward arrow in the color of its signal. */
function CableArrow({ input }: { input: Port }) {
    const tone = SIGNAL_TONES[input.signal];
    return (
        <View style={styles.cable}>
            <View style={styles.cableLine(tone)} />
            <View style={styles.cableHead}>
                <Icon name="caret-down" size={16} color={tone} />
            </View>
        </View>
    );
}

function StageCard({ stage, port }: { stage: DrawnStage; port: Port }) {
    const { graph, roomsById } = usePatch();
    const { device, ports, isLoop } = stage;
    const isTraced = isTracedStage(stage, port);
    const otherRoomName = device.roomId !== port.roomId && roomsById.get(device.roomId)?.name;
    const output = ports.find(({ direction }) => direction === 'output');
    const feedCount = output && !isLoop ? listConnectedPorts(graph, output).length : 0;
    return (
        <View style={styles.stage(stage.isFirst, stage.isLast)}>
            {stage.hasCableAbove && <CableArrow input={ports[0]} />}
            <Tappable onPress={() => openScreen('Device', { id: device.id })} style={styles.card(isTraced)}>
                <DeviceIcon kind={device.kind} />
                <View style={styles.texts}>
                    <AppText variant="strong" color={isTraced ? 'inverse' : 'text'}>
                        {device.name}
                    </AppText>
                    <AppText variant="detail" color={isTraced ? 'inverse' : 'secondary'}>
                        {joinDetails(formatStagePorts(stage), otherRoomName)}
                    </AppText>
                </View>
                {isLoop && <Badge label={text.loop} tone="amber" />}
                {feedCount > 1 && <Badge label={text.feedCount(feedCount)} tone="blue" />}
            </Tappable>
        </View>
    );
}

function SignalPathDetail({ port }: { port: Port }) {
    const { graph } = usePatch();
    const sections = useMemo(
        () =>
            traceSignalPath(graph, port).map(({ splitOutput, stages }, branchIndex) => ({
                key: String(branchIndex),
                title: splitOutput && text.splitFrom(formatPortName(graph, splitOutput)),
                items: stages.map((stage, index): DrawnStage => ({
                    ...stage,
                    hasCableAbove: index > 0 || splitOutput !== undefined,
                    isFirst: index === 0,
                    isLast: index === stages.length - 1,
                })),
            })),
        [graph, port],
    );
    return (
        <ListScreen
            title={text.title}
            subtitle={formatPortName(graph, port)}
            sections={sections}
            renderRow={(stage) => <StageCard stage={stage} port={port} />}
        />
    );
}

export function SignalPathScreen({ portId }: ScreenParams['SignalPath']) {
    const port = usePatch(({ graph }) => graph.ports.get(portId));
    return port ? <SignalPathDetail port={port} /> : <MissingRecordScreen recordType={portType} />;
}

const styles = StyleSheet.create((theme) => ({
    stage: (isFirst: boolean, isLast: boolean) => ({
        paddingHorizontal: theme.space.md,
        paddingTop: isFirst ? theme.space.md : 0,
        paddingBottom: isLast ? theme.space.md : 0,
    }),
    card: (isTraced: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space.md,
        padding: 10,
        borderRadius: theme.radius.card,
        backgroundColor: isTraced ? theme.colors.text : theme.colors.fill,
    }),
    texts: { flex: 1 },
    // Centered under the device icon.
    cable: { width: 56, height: 26, alignItems: 'center' },
    cableLine: (tone: Tone) => ({ width: 2, height: 20, backgroundColor: theme.colors[tone] }),
    cableHead: { position: 'absolute', bottom: -3 },
}));
