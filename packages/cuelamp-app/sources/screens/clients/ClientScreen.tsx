import { clientType, getDayStart, sessionList, type Client } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { useNow, useToday } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { useRecord, useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { bookingText } from '@/text/booking';
import { clientsText } from '@/text/clients';
import { SessionRow } from '../schedule/SessionRow';
import { SessionSheet } from '../schedule/SessionSheet';
import { useSessionLabels } from '../schedule/useSessionLabels';
import { ClientContactSection } from './ClientContactSection';
import { ClientSheet } from './ClientSheet';

export function ClientScreen({ id }: { id: string }) {
    const now = useNow();
    const todayStart = getDayStart(useToday(), useMembership().timezone);
    const { zoneNote } = useTimeFormat();
    const { getRoomName } = useSessionLabels();
    const [selectedSessionId, setSelectedSessionId] = useState<string>();
    const [editedClient, setEditedClient] = useState<Client>();

    const { record: client, ...clientRead } = useRecord(clientType, id);
    const isEnabled = client !== undefined;
    const upcomingSessions = useRecords(sessionList, { clientId: id, from: todayStart }, { isEnabled });
    const pastSessions = useRecords(
        sessionList,
        { clientId: id, to: todayStart, order: 'desc' },
        { isEnabled, isPaged: true },
    );

    return (
        <ListScreen
            title={client?.name ?? clientsText.singular}
            subtitle={zoneNote}
            actions={
                client && (
                    <IconButton
                        icon="create-outline"
                        label={clientsText.edit}
                        onPress={() => setEditedClient(client)}
                    />
                )
            }
            header={
                client && (
                    <>
                        <ClientContactSection
                            client={client}
                            isPending={clientRead.isPending}
                            onEdit={() => setEditedClient(client)}
                        />
                        <Button label={bookingText.title} onPress={() => openScreen('NewBooking', { clientId: id })} />
                    </>
                )
            }
            sections={[
                { key: 'upcoming', title: clientsText.upcomingSessions, items: upcomingSessions.items },
                {
                    key: 'past',
                    title: clientsText.pastSessions,
                    items: pastSessions.items.filter(({ end }) => end <= todayStart),
                },
            ]}
            renderRow={(session) => (
                <SessionRow
                    isTitledByDate
                    session={session}
                    now={now}
                    details={getRoomName(session)}
                    isPending={upcomingSessions.isPending(session.id)}
                    onPress={() => setSelectedSessionId(session.id)}
                />
            )}
            paging={pastSessions}
            empty={
                <ReadState reads={[clientRead, upcomingSessions, pastSessions]}>
                    <EmptyState icon="calendar-outline" {...(client ? clientsText.noSessions : clientsText.notFound)} />
                </ReadState>
            }
        >
            {editedClient && <ClientSheet client={editedClient} onClose={() => setEditedClient(undefined)} />}
            {selectedSessionId ? (
                <SessionSheet sessionId={selectedSessionId} onClose={() => setSelectedSessionId(undefined)} />
            ) : null}
        </ListScreen>
    );
}
