import { expect, vi } from 'vitest';
import { test } from '../lockScreen/phoneTest';

test('sign-out erases the token when storage refuses writes', async ({ phone }) => {
    const { auth, device } = phone.app;
    vi.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await expect(auth.signOut()).rejects.toThrow('Disk full');

    expect(await device.tokenStore.readToken()).toBeNull();
});

test('sign-out works when the token cannot be read', async ({ phone }) => {
    const { auth, device } = phone.app;
    vi.spyOn(device.tokenStore, 'readToken').mockRejectedValue(new Error('Decryption failed'));

    await auth.signOut();

    expect(auth.store.getState().user).toBeNull();
});
