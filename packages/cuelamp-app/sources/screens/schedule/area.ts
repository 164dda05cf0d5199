import { canEditSchedule, roomCreateEdit } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { clientsText } from '@/text/clients';
import { roomsText } from '@/text/rooms';
import { ClientScreen } from '../clients/ClientScreen';
import { ClientsScreen } from '../clients/ClientsScreen';
import { RoomsScreen } from '../rooms/RoomsScreen';
import { NewBookingScreen } from './booking/NewBookingScreen';
import { SchedulePrefetch } from './SchedulePrefetch';
import { ScheduleScreen } from './ScheduleScreen';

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
        Schedule: { path: 'schedule', tab: 'Schedule', Component: ScheduleScreen },
        NewBooking: { path: 'bookings/new', tab: 'Schedule', Component: NewBookingScreen, isAllowed: canEditSchedule },
        Clients: {
            path: 'clients',
            tab: 'More',
            Component: ClientsScreen,
            isAllowed: canEditSchedule,
            menu: { section: 'studio', title: clientsText.title, icon: 'musical-notes-outline', color: 'violet' },
        },
        Client: { path: 'clients/:id', tab: 'More', Component: ClientScreen, isAllowed: canEditSchedule },
        Rooms: {
            path: 'rooms',
            tab: 'More',
            Component: RoomsScreen,
            isAllowed: roomCreateEdit.isAllowed,
            menu: { section: 'studio', title: roomsText.title, icon: 'mic-outline', color: 'blue' },
        },
    },
    Background: SchedulePrefetch,
};
