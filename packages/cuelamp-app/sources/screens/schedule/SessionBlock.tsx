import { getSessionStatus, type Session, type SessionStatus } from '@cuelamp/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Stack';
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
    /** Extends the tap target beyond a block that is drawn narrower than the minimum. */
    isNarrow?: boolean;
    onPress(): void;
    /** Lines under the client's name. */
    children?: ReactNode;
}

/** A session as a tinted box, for wide layouts. A tentative one has a dashed border. */
export function SessionBlock({ session, now, slotLabel, isPending, isNarrow, onPress, children }: SessionBlockProps) {
    const status = getSessionStatus(session, now);
    return (
        <Tappable
            aria-label={joinDetails(
                session.clientName,
                slotLabel,
                scheduleText.status[status],
                isPending && commonText.waitingToSync,
            )}
            onPress={onPress}
            style={isNarrow && styles.narrowTarget}
        >
            <View style={styles.block(status)}>
                <View style={styles.content}>
                    <Inline gap="xs">
                        {status === 'in_progress' && <Dot color="red" />}
                        <AppText
                            variant="captionStrong"
                            color={SESSION_STATUS_TONES[status]}
                            numberOfLines={1}
                            style={status === 'cancelled' && styles.cancelledName}
                        >
                            {session.clientName}
                        </AppText>
                        {isPending && <Icon name="cloud-upload-outline" size={14} color="amber" />}
                    </Inline>
                    {children}
                </View>
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create((theme) => ({
    narrowTarget: { marginHorizontal: -theme.space.lg, paddingHorizontal: theme.space.lg },
    block: (status: SessionStatus) => ({
        flexGrow: 1,
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: 7,
        borderWidth: 1,
        borderStyle: status === 'tentative' ? 'dashed' : 'solid',
        borderColor: status === 'cancelled' ? theme.colors.divider : theme.colors[SESSION_STATUS_TONES[status]],
        backgroundColor: status === 'cancelled' ? theme.colors.card : theme.tints[SESSION_STATUS_TONES[status]],
    }),
    content: { marginHorizontal: 6, marginVertical: 5 },
    cancelledName: { textDecorationLine: 'line-through' },
}));
