import { getSessionStatus, toLocalDate, type Session } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { SessionStatusBadge } from './SessionStatusBadge';

interface SessionRowProps {
    session: Session;
    now: string;
    /** Follows the times in the subtitle, such as the room and engineer from `useSessionLabels`. */
    details?: string;
    /** The date that the list is about. The row names the session's start date unless it is this one. */
    listDate?: string;
    /** Titles the row by its date instead of its client, for a list about one client. */
    isTitledByDate?: boolean;
    isPending?: boolean;
    onPress(): void;
}

export function SessionRow({ session, now, details, listDate, isTitledByDate, isPending, onPress }: SessionRowProps) {
    const { formatDay, formatTimeRange } = useTimeFormat();
    const startDate = toLocalDate(session.start, useMembership().timezone);
    return (
        <Row
            title={isTitledByDate ? formatDay(startDate) : session.clientName}
            maxTitleLines={2}
            subtitle={joinDetails(
                !isTitledByDate && startDate !== listDate && formatDay(startDate),
                formatTimeRange(session.start, session.end),
                details,
            )}
            trailing={<SessionStatusBadge status={getSessionStatus(session, now)} />}
            hasChevron={false}
            isPending={isPending}
            onPress={onPress}
        />
    );
}
