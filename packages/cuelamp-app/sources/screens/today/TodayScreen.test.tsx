import { shiftType } from '@cuelamp/core';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryServer } from '../../../../../test/memoryServer/memoryServer';
import { renderApp } from '../../../../../test/native/renderApp';
import { pressButton, signInAsMember } from '../../../../../test/native/signIn';

async function signInAsEngineer() {
    const server = createMemoryServer();
    return { server, phone: await signInAsMember(server, 'engineer', 'Mara Quill') };
}

/** Waits out the double-tap guard, whose timer would otherwise keep the Jest worker from exiting. */
async function pressClockButton(name) {
    await pressButton(name);
    await screen.findByRole('button', { name: /^Clock (in|out)$/, disabled: false });
}

test('the token is kept in the secure store and nowhere else', async () => {
    const { phone } = await signInAsEngineer();

    expect(phone.keychain.token).toEqual(expect.any(String));
    expect([...phone.storage.entries.values()].join()).not.toContain(phone.keychain.token);
});

test('Clock in starts the timer and lists the member', async () => {
    await signInAsEngineer();

    await pressClockButton('Clock in');

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
    expect(await screen.findByText('Mara Quill')).toBeOnTheScreen();
});

test('Clock out closes the shift, with the app as its source', async () => {
    const { server } = await signInAsEngineer();
    await pressClockButton('Clock in');

    await pressClockButton('Clock out');

    await waitFor(() =>
        expect(server.workspace.listRecords(shiftType)).toMatchObject([
            { source: 'app', clockOut: expect.any(String) },
        ]),
    );
});

test('a phone that starts with no network opens on Today and can clock in', async () => {
    const { phone } = await signInAsEngineer();
    screen.unmount();
    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
    renderApp(phone);

    await pressClockButton('Clock in');

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
    expect(await screen.findByText(/1 edit waiting/)).toBeOnTheScreen();
});

test('a clock-in that meets 403 is discarded with a notice', async () => {
    const { server } = await signInAsEngineer();
    server.faults.isForbidden = true;

    await pressClockButton('Clock in');

    expect(await screen.findByText(/Not saved: Clock in/)).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
});
