import * as Notifications from 'expo-notifications';
import { beforeEach, expect, test, vi } from 'vitest';
import { createPhoneNotifier } from './phoneNotifier';

const scheduledRequests = vi.hoisted(() => new Map());

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: vi.fn(),
    setNotificationChannelAsync: vi.fn(),
    getPermissionsAsync: vi.fn(),
    scheduleNotificationAsync: async (request) => scheduledRequests.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => scheduledRequests.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...scheduledRequests.values()],
}));

const TIME = new Date('2027-06-07T18:10:00Z');
const notifier = createPhoneNotifier();

beforeEach(async () => {
    await notifier.schedule('clockIn', TIME, { id: 'first-clock-in', memberId: 'first' });
    await notifier.schedule('clockIn', TIME, { id: 'second-clock-in', memberId: 'second' });
    await notifier.schedule('shiftStart', TIME, { id: 'first-shift-start', memberId: 'first' });
});

test('a reminder is scheduled under its own id, on a channel that exists', () => {
    const { trigger } = scheduledRequests.get('first-clock-in');

    expect(trigger).toMatchObject({ type: 'date', date: TIME });
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(trigger.channelId, expect.anything());
});

test('cancel removes one kind for every membership', async () => {
    await notifier.cancel('clockIn');

    expect([...scheduledRequests.keys()]).toEqual(['first-shift-start']);
});

test('cancel with a member id leaves other memberships alone', async () => {
    await notifier.cancel('clockIn', 'first');

    expect([...scheduledRequests.keys()].sort()).toEqual(['first-shift-start', 'second-clock-in']);
});

test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifier.getPermission()).toBe(expected);
});
