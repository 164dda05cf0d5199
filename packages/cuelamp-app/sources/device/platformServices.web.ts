import AsyncStorage from '@react-native-async-storage/async-storage';
import { delMany, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStorage, TabCoordinator } from '@/sync/storage';
import { createBrowserNotifier } from './browserNotifier';
import { getBrowserSystemName } from './browserSystem';
import type { DeviceServices, FileDownload } from './deviceServices';
import { fetchDownload } from './fileDownload';
import { watchNetwork } from './network';

// AsyncStorage is localStorage here. Cached reads go to IndexedDB so that they cannot use up the queue's 5 MB quota.
const indexedDbStorage: KeyValueStorage = {
    getAllKeys: () => keys<string>(),
    setItem: (key, value) => set(key, value),
    multiRemove: (removedKeys) => delMany([...removedKeys]),
    async multiGet(requestedKeys) {
        const values = await getMany<string>([...requestedKeys]);
        return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
};

const tabs: TabCoordinator = {
    async runExclusively(lockName, task) {
        await navigator.locks.request(lockName, task);
    },
    watchStorage(keyPrefix, listener) {
        const handleStorageEvent = ({ key }: StorageEvent) => key?.startsWith(keyPrefix) && listener();
        window.addEventListener('storage', handleStorageEvent);
        return () => window.removeEventListener('storage', handleStorageEvent);
    },
};

async function shareFile(download: FileDownload): Promise<void> {
    const response = await fetchDownload(download);
    const link = Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(await response.blob()),
        download: download.fileName,
    });
    link.click();
    URL.revokeObjectURL(link.href);
}

export function createPlatformServices(): DeviceServices {
    return {
        storage: AsyncStorage,
        cacheStorage: indexedDbStorage,
        defaultServerUrl: window.location.origin,
        deviceName: `Browser on ${getBrowserSystemName()}`,
        watchNetwork,
        shareFile,
        notifier: createBrowserNotifier(),
        tabs,
        setWindowTitle(title) {
            document.title = title;
        },
    };
}
