import { invitationList, memberList, roomList, sessionList } from '@cuelamp/core';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { commonText } from '@/text/common';
import { todayText } from '@/text/today';
import { useTodaySessions } from './useTodaySessions';

const text = todayText.firstSteps;

function FirstSteps() {
    const hasRoom = useRecords(roomList, {}).items.length > 0;
    const memberCount = useRecords(memberList, {}).items.length;
    const invitationCount = useRecords(invitationList, {}).items.length;
    const steps = [
        { ...text.room, screen: 'Rooms', isDone: hasRoom },
        { ...text.team, screen: 'Team', isDone: memberCount + invitationCount > 1 },
        { ...text.booking, screen: 'NewBooking', isDone: false },
    ] as const;
    return (
        <Section
            title={text.title}
            accessory={text.progress(steps.filter(({ isDone }) => isDone).length, steps.length)}
        >
            {steps.map(({ title, subtitle, screen, isDone }) => (
                <Row
                    key={screen}
                    leading={
                        isDone ? (
                            <Icon name="checkmark-circle" color="green" label={commonText.done} />
                        ) : (
                            <Icon name="ellipse-outline" color="secondary" />
                        )
                    }
                    title={title}
                    subtitle={subtitle}
                    onPress={() => openScreen(screen)}
                />
            ))}
        </Section>
    );
}

/** Shown until the studio has its first session. */
export function FirstStepsSection() {
    const currentSessions = useTodaySessions();
    const hasNoCurrentSession = currentSessions.isComplete && currentSessions.items.length === 0;
    const allSessions = useRecords(sessionList, {}, { isPaged: true, isEnabled: hasNoCurrentSession });
    return hasNoCurrentSession && allSessions.isComplete && allSessions.items.length === 0 ? <FirstSteps /> : null;
}
