import { traceSignalPath, type Port, type SignalStage } from '@cuelamp/core';
import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { patchText } from '@/text/patch';
import { isTracedStage } from './signalStages';
import { usePatch } from './usePatch';

/** The window width that one stage needs at the default text size. */
const STAGE_WIDTH = 96;
const MIN_STAGE_COUNT = 2;
const MAX_STAGE_COUNT = 6;

/** Returns at most `count` consecutive stages around the one that holds `port`. */
function selectVisibleStages(stages: SignalStage[], port: Port, count: number): SignalStage[] {
    const centeredIndex = stages.findIndex((stage) => isTracedStage(stage, port)) - Math.floor((count - 1) / 2);
    const startIndex = Math.max(0, Math.min(centeredIndex, stages.length - count));
    return stages.slice(startIndex, startIndex + count);
}

/** Labels a stage with its port that faces the traced one. */
function StageTile({ stage, port, isUpstream }: { stage: SignalStage; port: Port; isUpstream: boolean }) {
    const isTraced = isTracedStage(stage, port);
    const [firstPort, lastPort = firstPort] = stage.ports;
    const facingPort = isUpstream ? lastPort : firstPort;
    const { label } = isTraced ? port : facingPort;
    return (
        <View style={styles.tile(isTraced)}>
            <AppText variant="captionStrong" color={isTraced ? 'inverse' : 'text'} align="center" numberOfLines={2}>
                {stage.device.name}
            </AppText>
            <AppText variant="monoCaption" color={isTraced ? 'inverse' : 'secondary'} align="center" numberOfLines={1}>
                {stage.isLoop ? patchText.path.loop : label}
            </AppText>
        </View>
    );
}

/** As much of the signal path through `port` as fits on one line. It opens the whole path. */
export function SignalPathStrip({ port }: { port: Port }) {
    const { graph } = usePatch();
    const { width, fontScale } = useWindowDimensions();
    const fittingCount = Math.floor(width / (STAGE_WIDTH * fontScale));
    const stageCount = Math.max(MIN_STAGE_COUNT, Math.min(fittingCount, MAX_STAGE_COUNT));

    const branches = traceSignalPath(graph, port);
    const stages = selectVisibleStages(branches[0].stages, port, stageCount);
    const tracedIndex = stages.findIndex((stage) => isTracedStage(stage, port));
    const hiddenCount = branches.flatMap((branch) => branch.stages).length - stages.length;
    return (
        <Section
            title={patchText.path.title}
            accessory={joinDetails(port.label, hiddenCount > 0 && patchText.path.hiddenCount(hiddenCount))}
        >
            <Tappable
                aria-label={patchText.path.open(stages.map(({ device }) => device.name))}
                onPress={() => openScreen('SignalPath', { portId: port.id })}
                style={styles.strip}
            >
                {stages.map((stage, index) => (
                    <Fragment key={stage.id}>
                        {index > 0 && <Icon name="arrow-forward" size={14} color="secondary" />}
                        <StageTile stage={stage} port={port} isUpstream={index < tracedIndex} />
                    </Fragment>
                ))}
            </Tappable>
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    strip: { flexDirection: 'row', alignItems: 'center', gap: 1, padding: 10 },
    tile: (isTraced: boolean) => ({
        flex: 1,
        alignSelf: 'stretch',
        justifyContent: 'center',
        paddingVertical: theme.space.sm,
        paddingHorizontal: theme.space.xs,
        borderRadius: theme.radius.field,
        backgroundColor: isTraced ? theme.colors.text : theme.colors.fill,
    }),
}));
