import {
    buildTimeline,
    isSessionActive,
    listSessionsOnDate,
    type Room,
    type Session,
    type Timeline,
} from '@cuelamp/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Inline, Stack } from '@/components/Stack';
import { useNow } from '@/hooks/useNow';
import { useMembership } from '@/sync/WorkspaceProvider';
import { groupSessionsByRoom } from '../roomSessions';
import { SessionBlock } from '../SessionBlock';
import { useSessionLabels } from '../useSessionLabels';
import { TimelineAxis } from './TimelineAxis';
import { TimelineTrack } from './TimelineTrack';

const TRACK_HEIGHT = 44;
const NARROW_BLOCK_PERCENT = 6;

interface RoomTimelinesProps {
    date: string;
    rooms: Room[];
    /** May include sessions of other dates. */
    sessions: Session[];
    /** Renders the line under a room's name from its sessions on `date`. */
    renderCaption(roomSessions: Session[], timeline: Timeline): ReactNode;
    onSelectSession(sessionId: string): void;
}

/** One day of every room on a shared time axis, for wide layouts. */
export function RoomTimelines({ date, rooms, sessions, renderCaption, onSelectSession }: RoomTimelinesProps) {
    const { timezone } = useMembership();
    const now = useNow();
    const { formatSlot } = useSessionLabels();
    const daySessions = listSessionsOnDate(sessions.filter(isSessionActive), date, timezone);
    const timeline = buildTimeline(date, daySessions, now, timezone);

    const renderSession = (session: Session, widthPercent: number) => (
        <SessionBlock
            session={session}
            now={now}
            slotLabel={formatSlot(session)}
            isNarrow={widthPercent < NARROW_BLOCK_PERCENT}
            onPress={() => onSelectSession(session.id)}
        />
    );
    return (
        <Stack gap="sm">
            {groupSessionsByRoom(rooms, daySessions).map(({ room, sessions: roomSessions }) => (
                <Inline key={room.id}>
                    <View style={styles.roomColumn}>
                        <AppText variant="detailStrong" numberOfLines={2}>
                            {room.name}
                        </AppText>
                        {renderCaption(roomSessions, timeline)}
                    </View>
                    <View style={styles.trackColumn}>
                        <TimelineTrack
                            timeline={timeline}
                            sessions={roomSessions}
                            now={now}
                            height={TRACK_HEIGHT}
                            renderSession={renderSession}
                        />
                    </View>
                </Inline>
            ))}
            <Inline>
                <View style={styles.roomColumn} />
                <View style={styles.trackColumn}>
                    <TimelineAxis timeline={timeline} />
                </View>
            </Inline>
        </Stack>
    );
}

const styles = StyleSheet.create({ roomColumn: { width: 140 }, trackColumn: { flex: 1 } });
