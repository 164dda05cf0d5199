import { getSessionStatus, type Session, type SessionStatus } from '@cuelamp/core';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { commonText } from '@/text/common';
import { joinDetails } from '@/text/joinDetails';
import { scheduleText } from '@/text/schedule';
import { SESSION_STATUS_TONES } from './SessionStatusBadge';

interface SessionBlockProps {
    session: Session;
    now: string;
    /** The room, day and times, for screen readers. */
    slotLabel: string;
    isPending?: boolean;
    style?: StyleProp<ViewStyle>;
    onPress(): void;
    /** Lines under the client's name. */
    children?: ReactNode;
}

/** A session as a tinted box, for wide layouts. A tentative one has a dashed border. */
export function SessionBlock({ session, now, slotLabel, isPending, style, onPress, children }: SessionBlockProps) {
    const status = getSessionStatus(session, now);
    const title = (
        <>
            {status === 'in_progress' && (
                <View style={styles.dot}>
                    <Dot color="red" />
                </View>
            )}
            <AppText
                variant="captionStrong"
                color={SESSION_STATUS_TONES[status]}
                numberOfLines={1}
                style={[styles.inset, status === 'cancelled' && styles.cancelledName]}
            >
                {session.clientName}
            </AppText>
            {isPending && <Icon name="cloud-upload-outline" size={14} color="amber" />}
        </>
    );
    return (
        <Tappable
            aria-label={joinDetails(
                session.clientName,
                slotLabel,
                scheduleText.status[status],
                isPending && commonText.waitingToSync,
            )}
            onPress={onPress}
            style={style}
        >
            <View style={styles.block(status)}>
                {children ? (
                    <View style={styles.lines}>
                        <View style={styles.titleLine}>{title}</View>
                        <View style={styles.inset}>{children}</View>
                    </View>
                ) : (
                    title
                )}
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create((theme) => ({
    block: (status: SessionStatus) => ({
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        overflow: 'hidden',
        borderRadius: 7,
        borderWidth: 1,
        borderStyle: status === 'tentative' ? 'dashed' : 'solid',
        borderColor: status === 'cancelled' ? theme.colors.divider : theme.colors[SESSION_STATUS_TONES[status]],
        backgroundColor: status === 'cancelled' ? theme.colors.card : theme.tints[SESSION_STATUS_TONES[status]],
    }),
    lines: { flex: 1, marginVertical: 5 },
    titleLine: { flexDirection: 'row', alignItems: 'center' },
    inset: { marginHorizontal: 6 },
    dot: { marginLeft: 6, marginRight: -2 },
    cancelledName: { textDecorationLine: 'line-through' },
}));
