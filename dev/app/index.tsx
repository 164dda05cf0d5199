import '@/device/intlPolyfills';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { CuelampApp } from '@/CuelampApp';
import { createPlatformServices } from '@/device/platformServices';
import { LockScreenPreview } from './LockScreenPreview';
import { createMemoryLockScreen } from './memoryLockScreen';
import { createMemoryNotifier } from './memoryNotifier';

const LOCK_SCREEN_STATE_KEY = 'cuelamp-dev/lock-screen';

function createPhoneRoot() {
    const device = createPlatformServices();
    return function PhoneRoot() {
        return <CuelampApp device={device} />;
    };
}

/** A browser has no Lock Screen, so it gets a stand-in whose state survives a reload. */
function createBrowserRoot() {
    const lockScreen = createMemoryLockScreen();
    lockScreen.store.setState(JSON.parse(sessionStorage.getItem(LOCK_SCREEN_STATE_KEY) ?? '{}'));
    lockScreen.store.subscribe((state) => sessionStorage.setItem(LOCK_SCREEN_STATE_KEY, JSON.stringify(state)));
    const notifier = createMemoryNotifier();
    const device = { ...createPlatformServices(), lockScreen, notifier };
    return function BrowserRoot() {
        return (
            <LockScreenPreview lockScreen={lockScreen} notifier={notifier}>
                <CuelampApp device={device} />
            </LockScreenPreview>
        );
    };
}

registerRootComponent(Platform.OS === 'web' ? createBrowserRoot() : createPhoneRoot());
