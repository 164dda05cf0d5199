import { HOUR_MS } from '@cuelamp/core';
import { Platform } from 'react-native';
import { shiftLockScreenModule } from '../../modules/shift-lock-screen';
import type { LockScreen } from './lockScreen';

const LIVE_ACTIVITY_LIFETIME_MS = 8 * HOUR_MS;

/** Returns undefined in a build without the native module. */
export function createNativeLockScreen(): LockScreen | undefined {
    const nativeModule = shiftLockScreenModule;
    if (!nativeModule) return undefined;
    return {
        displayLifetimeMs: Platform.OS === 'ios' ? LIVE_ACTIVITY_LIFETIME_MS : undefined,
        isEnabled: () => nativeModule.isEnabled(),
        listDisplays: async () => JSON.parse(await nativeModule.listDisplays()),
        startDisplay: (display) => nativeModule.startDisplay(JSON.stringify(display)),
        updateDisplay: (display) => nativeModule.updateDisplay(JSON.stringify(display)),
        removeDisplay: (shiftId) => nativeModule.removeDisplay(shiftId),
        listOutbox: async () => JSON.parse(await nativeModule.listOutbox()),
        removeOutboxEntry: (shiftId) => nativeModule.removeOutboxEntry(shiftId),
        watchOutbox(listener) {
            const subscription = nativeModule.addListener('onClockOut', listener);
            return () => subscription.remove();
        },
    };
}
