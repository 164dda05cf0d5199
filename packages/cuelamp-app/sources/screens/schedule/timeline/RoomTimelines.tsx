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
import { useSessionLabels } from '../useSessionLabels';
import { TimelineAxis } from './TimelineAxis';
import { TimelineTrack } from './TimelineTrack';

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
                            formatSlot={formatSlot}
                            onSelectSession={onSelectSession}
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
