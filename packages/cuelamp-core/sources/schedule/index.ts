import type { Area } from '../area';
import { bookingList, bookingType } from './booking';
import { bookingCreateEdit } from './bookingCreate';
import { clientList, clientType } from './client';
import { clientCreateEdit } from './clientCreate';
import { clientUpdateEdit } from './clientUpdate';
import { roomList, roomType } from './room';
import { roomCreateEdit } from './roomCreate';
import { roomReorderEdit } from './roomReorder';
import { roomUpdateEdit } from './roomUpdate';
import { sessionList, sessionType } from './session';
import { sessionAssignEdit } from './sessionAssign';
import { sessionCancelEdit } from './sessionCancel';
import { sessionConfirmEdit } from './sessionConfirm';
import { sessionExtendEdit } from './sessionExtend';
import { sessionNotesUpdateEdit } from './sessionNotesUpdate';
import { sessionRescheduleEdit } from './sessionReschedule';

export * from './booking';
export * from './bookingCreate';
export * from './client';
export * from './clientCreate';
export * from './clientUpdate';
export * from './room';
export * from './roomCreate';
export * from './roomReorder';
export * from './roomState';
export * from './roomUpdate';
export * from './session';
export * from './sessionAssign';
export * from './sessionCancel';
export * from './sessionConfirm';
export * from './sessionExtend';
export * from './sessionNotesUpdate';
export * from './sessionReschedule';
export * from './sessionRules';
export * from './slot';
export * from './slotDraft';
export * from './timeline';

export const scheduleArea: Area = {
    recordTypes: [roomType, clientType, bookingType, sessionType],
    lists: [roomList, clientList, bookingList, sessionList],
    edits: [
        roomCreateEdit,
        roomUpdateEdit,
        roomReorderEdit,
        clientCreateEdit,
        clientUpdateEdit,
        bookingCreateEdit,
        sessionConfirmEdit,
        sessionRescheduleEdit,
        sessionExtendEdit,
        sessionAssignEdit,
        sessionNotesUpdateEdit,
        sessionCancelEdit,
    ],
};
