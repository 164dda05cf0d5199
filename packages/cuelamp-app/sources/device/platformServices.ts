import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceServices, FileDownload } from './deviceServices';
import { fetchDownload } from './fileDownload';
import { createNativeLockScreen } from './nativeLockScreen';
import { watchNetwork } from './network';
import { createPhoneNotifier } from './phoneNotifier';
import { secureTokenStore } from './secureTokenStore';

async function shareFile(download: FileDownload): Promise<void> {
    const response = await fetchDownload(download);
    const content = await response.bytes();
    // Android reads a shared file after shareAsync resolves, so each call removes the previous file instead of its own.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, download.fileName);
    file.write(content);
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
