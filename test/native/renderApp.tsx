import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CuelampApp } from '@/CuelampApp';
import { createMemoryStorage } from '../support/memoryStorage';

export function createPhone(serverUrl, token = null, storedEntries = {}) {
    const storage = createMemoryStorage(storedEntries);
    const keychain = { token };
    return {
        keychain,
        storage,
        cacheStorage: storage,
        defaultServerUrl: serverUrl,
        deviceName: 'Test phone',
        tokenStore: {
            readToken: async () => keychain.token,
            writeToken: async (newToken) => Object.assign(keychain, { token: newToken }),
            clearToken: async () => Object.assign(keychain, { token: null }),
        },
        watchNetwork: () => () => undefined,
        shareFile: jest.fn(),
    };
}

/** Launches the whole app as if through a link to `path`. */
export function renderApp(phone, path = '/') {
    Linking.getInitialURL.mockResolvedValue(`cuelamp:/${path}`);
    return render(<CuelampApp device={phone} />);
}
