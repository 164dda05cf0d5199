import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ConnectionError } from '@/sync/apiClient';
import type { DeviceServices, FileDownload } from './deviceServices';
import { createNativeLockScreen } from './nativeLockScreen';
import { watchNetwork } from './network';
import { createPhoneNotifier } from './phoneNotifier';
import { secureTokenStore } from './secureTokenStore';

async function shareFile({ url, headers, fileName }: FileDownload): Promise<void> {
    // Android reads a shared file after shareAsync resolves, so each call removes the previous file instead of its own.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers }).catch(
        (cause: unknown) => {
            throw new ConnectionError(`Download of ${fileName} failed`, { cause });
        },
    );
    await shareAsync(file.uri);
}

export function createPlatformServices(): DeviceServices {
    return {
        storage: AsyncStorage,
        cacheStorage: AsyncStorage,
        tokenStore: secureTokenStore,
        defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL,
        deviceName: modelName ?? 'Phone',
        watchNetwork,
        shareFile,
        lockScreen: createNativeLockScreen(),
        notifier: createPhoneNotifier(),
    };
}
