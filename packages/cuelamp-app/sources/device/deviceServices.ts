import type { KeyValueStorage, TabCoordinator } from '@/sync/storage';
import type { LockScreen } from './lockScreen';
import type { Notifier } from './notifier';

export interface SecureTokenStore {
    readToken(): Promise<string | null>;
    writeToken(token: string): Promise<void>;
    clearToken(): Promise<void>;
}

export interface FileDownload {
    url: string;
    headers: Record<string, string>;
    fileName: string;
}

/** What an entry point hands to the root component. A service that a platform lacks is absent. */
export interface DeviceServices {
    /** Holds the edit queue, the sign-in state and preferences. */
    storage: KeyValueStorage;
    /** Holds cached reads. */
    cacheStorage: KeyValueStorage;
    /** Absent in a browser, where the token is an HttpOnly cookie. */
    tokenStore?: SecureTokenStore;
    /** The server to use until the user sets another. */
    defaultServerUrl?: string;
    deviceName: string;
    /** Calls `listener` when connectivity changes. Returns the unsubscribe function. */
    watchNetwork(listener: (isConnected: boolean) => void): () => void;
    /** Downloads a file, then opens the share sheet on a phone or saves it in a browser. */
    shareFile(download: FileDownload): Promise<void>;
    lockScreen?: LockScreen;
    notifier?: Notifier;
    tabs?: TabCoordinator;
    setWindowTitle?(title: string): void;
}
