import { formatShortAmount, roomList, roomReorderEdit, roomUpdateEdit, type Room } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ReadState } from '@/components/ReadState';
import { ReorderButtons } from '@/components/ReorderButtons';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { roomsText } from '@/text/rooms';
import { NoRoomsState } from './NoRoomsState';
import { RoomSheet } from './RoomSheet';

export function RoomsScreen() {
    const rooms = useRecords(roomList, {});
    const submitEdit = useSubmitEdit();
    const [sheet, setSheet] = useState<{ room?: Room }>();
    const [restoreRoom] = useAction((id: string) => submitEdit(roomUpdateEdit, { id, archived: false }));
    const activeRooms = rooms.items.filter(({ archived }) => !archived);
    const archivedRooms = rooms.items.filter(({ archived }) => archived);

    return (
        <Screen
            title={roomsText.title}
            actions={<IconButton icon="add" size={28} label={roomsText.add} onPress={() => setSheet({})} />}
        >
            <ReadState reads={[rooms]}>
                {activeRooms.length === 0 ? (
                    <NoRoomsState />
                ) : (
                    <Section footer={roomsText.orderFooter}>
                        {activeRooms.map((room, index) => (
                            <Row
                                key={room.id}
                                title={room.name}
                                subtitle={
                                    room.hourlyRate === null
                                        ? roomsText.noRate
                                        : roomsText.perHour(formatShortAmount(room.hourlyRate))
                                }
                                isPending={rooms.isPending(room.id)}
                                onPress={() => setSheet({ room })}
                                action={
                                    <ReorderButtons
                                        name={room.name}
                                        elements={activeRooms.map(({ id }) => id)}
                                        index={index}
                                        onReorder={(roomIds) => submitEdit(roomReorderEdit, { roomIds })}
                                    />
                                }
                            />
                        ))}
                    </Section>
                )}
                {archivedRooms.length > 0 && (
                    <Section title={roomsText.archived} footer={roomsText.archivedFooter}>
                        {archivedRooms.map(({ id, name }) => (
                            <Row
                                key={id}
                                title={name}
                                titleColor="secondary"
                                isPending={rooms.isPending(id)}
                                action={
                                    <Button
                                        variant="secondary"
                                        size="small"
                                        label={roomsText.restore}
                                        accessibilityLabel={roomsText.restoreLabel(name)}
                                        onPress={() => restoreRoom(id)}
                                    />
                                }
                            />
                        ))}
                    </Section>
                )}
            </ReadState>
            {sheet && <RoomSheet room={sheet.room} onClose={() => setSheet(undefined)} />}
        </Screen>
    );
}
