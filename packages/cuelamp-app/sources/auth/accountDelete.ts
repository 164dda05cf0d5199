import { accountDeleteEndpoint } from '@cuelamp/core';
import type { Runtime } from '@/runtime';
import { removeStoredKeys } from '@/sync/storage';

/** Deletes the account on the server, then what this device stores under its user id, such as queued edits. */
export async function deleteAccount({ auth, device }: Runtime, confirmation: { confirm: string }): Promise<void> {
    const { userId, callEndpoint } = auth.createApi();
    await callEndpoint(accountDeleteEndpoint, confirmation);
    await auth.clearSession();
    const userKeys = (await device.storage.getAllKeys()).filter((key) => key.includes(`/${userId}`));
    await removeStoredKeys(device.storage, userKeys);
}
