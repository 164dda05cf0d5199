import * as SecureStore from 'expo-secure-store';
import { shiftLockScreenModule } from '../../modules/shift-lock-screen';
import type { SecureTokenStore } from './deviceServices';

// KeychainTokenReader.swift repeats this key.
const TOKEN_KEY = 'cuelamp.token';

// The Lock Screen's End intent reads the token while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: SecureTokenStore = {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
    async writeToken(token) {
        await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
        // Without the copy, End still saves its clock-out for the app to send.
        await shiftLockScreenModule?.setTokenCopy?.(token).catch(console.warn);
    },
    async clearToken() {
        await shiftLockScreenModule?.setTokenCopy?.(null);
        await SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    },
};
