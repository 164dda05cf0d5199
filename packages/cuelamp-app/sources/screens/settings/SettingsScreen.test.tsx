import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, AppState, Linking, Platform } from 'react-native';
import { createMemoryLockScreen } from '../../../../../dev/app/memoryLockScreen';
import { createMemoryNotifier } from '../../../../../dev/app/memoryNotifier';
import { createMemoryFetch, MEMORY_SERVER_URL } from '../../../../../test/memoryServer/memoryFetch';
import { createMemoryServer } from '../../../../../test/memoryServer/memoryServer';
import { createPhone, renderApp } from '../../../../../test/native/renderApp';
import { loadRuntime } from '../../runtime';

async function launchSignedInApp(path, services) {
    const server = createMemoryServer();
    globalThis.fetch = createMemoryFetch(server);
    const phone = createPhone(MEMORY_SERVER_URL);
    const { auth } = await loadRuntime(phone);
    await auth.completeSignIn(server.addMember('engineer', 'Mara Quill'));
    renderApp({ ...phone, ...services }, path);
    return phone;
}

async function pressButton(name) {
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function answerAlert(label) {
    await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
    const [, , buttons] = Alert.alert.mock.lastCall;
    buttons.find(({ text }) => text === label).onPress();
}

beforeEach(() => {
    AppState.currentState = 'active';
    jest.spyOn(Alert, 'alert').mockReset();
});

test('Clock in starts the Lock Screen display', async () => {
    const lockScreen = createMemoryLockScreen();
    await launchSignedInApp('/', { lockScreen });

    await pressButton('Clock in');

    await waitFor(() => expect(lockScreen.store.getState().displays).toMatchObject([{ state: 'visible' }]));
});

test('accepting the prompt at the first clock-in schedules the reminder to clock out', async () => {
    const notifier = createMemoryNotifier('undetermined');
    await launchSignedInApp('/', { notifier });
    await pressButton('Clock in');

    await answerAlert('Continue');

    await waitFor(() => expect(notifier.listReminders()).toMatchObject([{ kind: 'clockOut' }]));
});

test('a declined prompt does not return at the next launch', async () => {
    const notifier = createMemoryNotifier('undetermined');
    const phone = await launchSignedInApp('/', { notifier });
    await pressButton('Clock in');
    await answerAlert('Not now');
    screen.unmount();

    renderApp({ ...phone, notifier });
    await pressButton('Clock out');

    await screen.findByRole('button', { name: 'Clock in' });
    expect(Alert.alert).toHaveBeenCalledTimes(1);
});

test('Settings says how to switch the Lock Screen on', async () => {
    const lockScreen = createMemoryLockScreen();
    lockScreen.store.setState({ isEnabled: false });

    await launchSignedInApp('/settings', { lockScreen });

    const expectedHelp = Platform.OS === 'ios' ? /allow Live Activities/ : /allow “Running shift”/;
    expect(await screen.findByText(expectedHelp)).toBeOnTheScreen();
});

test("with notifications denied, Settings opens the phone's settings", async () => {
    await launchSignedInApp('/settings', { notifier: createMemoryNotifier('denied') });

    await pressButton('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
});
