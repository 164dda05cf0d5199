import { shiftType } from '@cuelamp/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryFetch, MEMORY_SERVER_URL } from '../../../../../test/memoryServer/memoryFetch';
import { createMemoryServer } from '../../../../../test/memoryServer/memoryServer';
import { createPhone, renderApp } from '../../../../../test/native/renderApp';

async function signInAsEngineer() {
    const server = createMemoryServer();
    const { user, password } = server.addMember('engineer', 'Mara Quill');
    globalThis.fetch = createMemoryFetch(server);
    const phone = createPhone(MEMORY_SERVER_URL);
    renderApp(phone);
    fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Sign in');
    await screen.findByText('Nobody is clocked in');
    return { server, phone };
}

async function pressButton(name) {
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

test('the token is kept in the secure store and nowhere else', async () => {
    const { phone } = await signInAsEngineer();

    expect(phone.keychain.token).toEqual(expect.any(String));
    expect([...phone.storage.entries.values()].join()).not.toContain(phone.keychain.token);
});

test('Clock in starts the timer and lists the member', async () => {
    await signInAsEngineer();

    await pressButton('Clock in');

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
    expect(await screen.findByText('Mara Quill')).toBeOnTheScreen();
});

test('Clock out closes the shift, with the app as its source', async () => {
    const { server } = await signInAsEngineer();
    await pressButton('Clock in');

    await pressButton('Clock out');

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

    await pressButton('Clock in');

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
    expect(await screen.findByText(/1 edit waiting/)).toBeOnTheScreen();
});

test('a clock-in that meets 403 is discarded with a notice', async () => {
    const { server } = await signInAsEngineer();
    server.faults.isForbidden = true;

    await pressButton('Clock in');

    expect(await screen.findByText(/Not saved: Clock in/)).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
});
