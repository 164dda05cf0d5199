import { formatDuration, getDurationMs, isArrivalOverdue, ROLE_LABELS, truncateToMinute } from '@cuelamp/core';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { joinDetails } from '@/text/joinDetails';
import { todayText } from '@/text/today';
import type { TodaySectionProps } from './TodaySheet';
import { useArrivals, useLookaheadEnd } from './useArrivals';

export function DueLaterSection({ onOpenSheet }: TodaySectionProps) {
    const now = useNow();
    const lookaheadEnd = useLookaheadEnd();
    const { formatTime, formatTimeRange } = useTimeFormat();
    const arrivals = useArrivals().filter((arrival) => arrival.start < lookaheadEnd && !isArrivalOverdue(arrival, now));
    if (arrivals.length === 0) return null;
    return (
        <Section title={todayText.dueLater} accessory={String(arrivals.length)}>
            {arrivals.map((arrival) => {
                const { member, start, end, isPlanned } = arrival;
                const times = isPlanned ? formatTimeRange(start, end) : todayText.sessionAt(formatTime(start));
                const dueInMs = getDurationMs(truncateToMinute(now), start);
                return (
                    <Row
                        key={member.id}
                        leading={<Initials id={member.id} name={member.displayName} />}
                        title={member.displayName}
                        subtitle={joinDetails(ROLE_LABELS[member.role], times)}
                        figure={dueInMs > 0 ? todayText.dueIn(formatDuration(dueInMs)) : todayText.dueNow}
                        figureColor="secondary"
                        onPress={() => onOpenSheet({ kind: 'arrival', arrival })}
                        hasChevron={false}
                    />
                );
            })}
        </Section>
    );
}
