import { invitationList, memberList, roomList, sessionList } from '@cuelamp/core';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { commonText } from '@/text/common';
import { todayText } from '@/text/today';
import type { TodaySectionProps } from './TodaySheet';
import { useTodaySessions } from './useTodaySessions';

const text = todayText.firstSteps;

function FirstSteps({ onOpenSheet }: TodaySectionProps) {
    const hasRoom = useRecords(roomList, {}).items.length > 0;
    const memberCount = useRecords(memberList, {}).items.length;
    const invitationCount = useRecords(invitationList, {}).items.length;
    const hasTeam = memberCount + invitationCount > 1;
    const steps = [
        {
            ...text.room,
            isDone: hasRoom,
            onPress: () => (hasRoom ? openScreen('Rooms') : onOpenSheet({ kind: 'newRoom' })),
        },
        {
            ...text.team,
            isDone: hasTeam,
            onPress: () => (hasTeam ? openScreen('Team') : onOpenSheet({ kind: 'invitation' })),
        },
        { ...text.booking, isDone: false, onPress: () => openScreen('NewBooking') },
    ];
    return (
        <Section
            title={text.title}
            accessory={text.progress(steps.filter(({ isDone }) => isDone).length, steps.length)}
        >
            {steps.map(({ title, subtitle, isDone, onPress }) => (
                <Row
                    key={title}
                    leading={
                        isDone ? (
                            <Icon name="checkmark-circle" color="green" label={commonText.done} />
                        ) : (
                            <Icon name="ellipse-outline" color="secondary" />
                        )
                    }
                    title={title}
                    subtitle={subtitle}
                    onPress={onPress}
                />
            ))}
        </Section>
    );
}

/** Shown until the studio has its first session. */
export function FirstStepsSection(props: TodaySectionProps) {
    const currentSessions = useTodaySessions();
    const hasNoCurrentSession = currentSessions.isComplete && currentSessions.items.length === 0;
    const allSessions = useRecords(sessionList, {}, { isPaged: true, isEnabled: hasNoCurrentSession });
    return hasNoCurrentSession && allSessions.isComplete && allSessions.items.length === 0 ? (
        <FirstSteps {...props} />
    ) : null;
}
