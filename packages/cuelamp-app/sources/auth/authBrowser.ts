import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { openScreen } from '@/navigation/navigate';

/** Opens `startUrl` in a browser session that ends on the SingleSignOn screen, unless the user closes it. */
export async function openAuthBrowser(startUrl: string, redirectUri: string): Promise<void> {
    const result = await openAuthSessionAsync(startUrl, redirectUri);
    // Android delivers the redirect as a deep link, which the navigator opens by itself.
    if (result.type === 'success' && Platform.OS === 'ios') {
        const { searchParams } = new URL(result.url);
        openScreen('SingleSignOn', {
            code: searchParams.get('code') ?? undefined,
            error: searchParams.get('error') ?? undefined,
        });
    }
}
