// Replaces only what needs a device. Jest's `require` is the way to load a module inside a mock factory.
/* eslint-disable @typescript-eslint/no-require-imports */
import '@/theme';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    getRandomValues: require('node:crypto').getRandomValues,
}));
jest.mock('expo-linking', () => ({ createURL: (path) => `cuelamp://${path.replace(/^\//, '')}` }));
jest.mock('expo-localization', () => ({ useCalendars: () => [{ uses24hourClock: true }] }));

// A socket that never connects. The browser and sync tests cover live events.
jest.mock('socket.io-client', () => {
    const socket = { on: () => socket, off: () => socket, connect: () => socket, disconnect: () => socket };
    return { io: () => socket };
});
