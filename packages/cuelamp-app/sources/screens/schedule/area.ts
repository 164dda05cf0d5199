import { canEditSchedule, roomCreateEdit } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { clientsText } from '@/text/clients';
import { roomsText } from '@/text/rooms';
import { SchedulePrefetch } from './SchedulePrefetch';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Schedule: { date?: string; filter?: string };
        NewBooking: { date?: string; roomId?: string; clientId?: string };
        Clients: NoParams;
        Client: { id: string };
        Rooms: NoParams;
    }
}

export const scheduleArea: AppArea = {
    screens: {
        Schedule: { path: 'schedule', tab: 'Schedule', Component: deferComponent('ScheduleScreen') },
        NewBooking: {
            path: 'bookings/new',
            tab: 'Schedule',
            Component: deferComponent('NewBookingScreen'),
            isAllowed: canEditSchedule,
        },
        Clients: {
            path: 'clients',
            tab: 'More',
            Component: deferComponent('ClientsScreen'),
            isAllowed: canEditSchedule,
            menu: { section: 'studio', title: clientsText.title, icon: 'musical-notes-outline', color: 'violet' },
        },
        Client: {
            path: 'clients/:id',
            tab: 'More',
            Component: deferComponent('ClientScreen'),
            isAllowed: canEditSchedule,
        },
        Rooms: {
            path: 'rooms',
            tab: 'More',
            Component: deferComponent('RoomsScreen'),
            isAllowed: roomCreateEdit.isAllowed,
            menu: { section: 'studio', title: roomsText.title, icon: 'mic-outline', color: 'blue' },
        },
    },
    Background: SchedulePrefetch,
};
