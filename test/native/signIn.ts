import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryFetch, MEMORY_SERVER_URL } from '../memoryServer/memoryFetch';
import { createPhone, renderApp } from './renderApp';

export async function pressButton(name) {
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Launches the app against the in-memory `server` and signs in as a new member. Returns the phone. */
export async function signInAsMember(server, role, name) {
    const { user, password } = server.addMember(role, name);
    globalThis.fetch = createMemoryFetch(server);
    const phone = createPhone(MEMORY_SERVER_URL);
    renderApp(phone);
    fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Sign in');
    await screen.findByText('Nobody is clocked in');
    return phone;
}
