import type { Area } from '../area';
import { bookingList, bookingType } from './booking';
import { clientList, clientType } from './client';
import { roomList, roomType } from './room';
import { roomCreateEdit } from './roomCreate';
import { sessionList, sessionType } from './session';

export * from './booking';
export * from './client';
export * from './room';
export * from './roomCreate';
export * from './session';

export const scheduleArea: Area = {
    recordTypes: [roomType, clientType, bookingType, sessionType],
    lists: [roomList, clientList, bookingList, sessionList],
    edits: [roomCreateEdit],
};
