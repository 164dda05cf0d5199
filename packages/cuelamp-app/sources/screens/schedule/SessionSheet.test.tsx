import { bookingCreateEdit, deriveId, roomCreateEdit, sessionType } from '@cuelamp/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMemoryServer } from '../../../../../test/memoryServer/memoryServer';
import { pressButton, signInAsMember } from '../../../../../test/native/signIn';
import { createBookingInput, createInterval, getStudioInstant } from '../../../../../test/support/scheduleInputs';

async function openSessionSheet() {
    const server = createMemoryServer(() => getStudioInstant('09:00'));
    const roomId = deriveId('room');
    server.workspace.applyEdit(roomCreateEdit, { id: roomId, name: 'Room A' });
    server.workspace.applyEdit(
        bookingCreateEdit,
        createBookingInput([{ roomId, ...createInterval('14:00', '16:00') }]),
    );
    await signInAsMember(server, 'manager', 'Noor Haddad');
    fireEvent.press(screen.getByRole('tab', { name: 'Schedule' }));
    await pressButton(/Ines Varga/);
    await screen.findByRole('button', { name: /Reschedule/ });
    return server;
}

async function pickTime(label, time) {
    const pickedDate = new Date(`2000-01-01T${time}:00Z`);
    if (Platform.OS === 'ios') {
        fireEvent(await screen.findByLabelText(label), 'valueChange', {}, pickedDate);
        return;
    }
    await pressButton(new RegExp(label));
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => onValueChange({}, pickedDate));
}

test('a phone offers no way to cancel a session', async () => {
    await openSessionSheet();

    expect(screen.queryByText('Cancel session')).not.toBeOnTheScreen();
});

test('the screen under a sheet is hidden from screen readers', async () => {
    await openSessionSheet();

    expect(screen.queryByRole('tab', { name: 'Schedule' })).not.toBeOnTheScreen();
});

test('closing a sheet removes it from the portal', async () => {
    await openSessionSheet();

    await pressButton('Close');

    await screen.findByRole('tab', { name: 'Schedule' });
    expect(screen.queryByText('Reschedule')).not.toBeOnTheScreen();
});

test("Reschedule saves the time from the platform's picker", async () => {
    const server = await openSessionSheet();
    await pressButton(/Reschedule/);

    await pickTime('Start time', '15:00');
    await pressButton('Save');

    await waitFor(() =>
        expect(server.workspace.listRecords(sessionType)).toMatchObject([{ start: getStudioInstant('15:00') }]),
    );
});
