import { roomList, type Room } from '@cuelamp/core';
import { useRecords } from '@/sync/useRecords';

export function useBookableRooms(): Room[] {
    return useRecords(roomList, {}).items.filter(({ archived }) => !archived);
}
