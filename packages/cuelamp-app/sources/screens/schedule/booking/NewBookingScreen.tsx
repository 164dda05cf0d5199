import { clientType, dateSchema, roomList } from '@cuelamp/core';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { useToday } from '@/hooks/useNow';
import { useRecord, useRecords } from '@/sync/useRecords';
import { bookingText } from '@/text/booking';
import { NoRoomsState } from '../../rooms/NoRoomsState';
import { useBookableRooms } from '../../rooms/useBookableRooms';
import { BookingForm } from './BookingForm';

export function NewBookingScreen(params: { date?: string; roomId?: string; clientId?: string }) {
    const today = useToday();
    const roomsRead = useRecords(roomList, {});
    const clientRead = useRecord(clientType, params.clientId);
    const rooms = useBookableRooms();
    const room = rooms.find(({ id }) => id === params.roomId) ?? rooms[0];
    const date = dateSchema.safeParse(params.date).data ?? today;
    return (
        <Screen title={bookingText.title}>
            <ReadState reads={[roomsRead, clientRead]}>
                {room ? <BookingForm date={date} roomId={room.id} client={clientRead.record} /> : <NoRoomsState />}
            </ReadState>
        </Screen>
    );
}
