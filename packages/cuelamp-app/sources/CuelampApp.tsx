import '@/theme';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '@/assets/fontAssets';
import { AppFrame } from '@/components/AppFrame';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import type { DeviceServices } from '@/device/deviceServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import { loadRuntime, RuntimeContext, type Runtime } from '@/runtime';

void SplashScreen.preventAutoHideAsync();

function AppLoader({ device }: { device: DeviceServices }) {
    const [runtime, setRuntime] = useState<Runtime>();
    const [loadError, setLoadError] = useState<unknown>();
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        loadRuntime(device).then(setRuntime, (error: unknown) => {
            SplashScreen.hide();
            setLoadError(error);
        });
    }, [device]);
    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (loadError) throw loadError;
    if (!isReady) return null;
    return (
        <RuntimeContext value={runtime}>
            <RootNavigator />
        </RuntimeContext>
    );
}

/** The root component. An entry point imports the Intl polyfills first, then passes the device's services. */
export function CuelampApp({ device }: { device: DeviceServices }) {
    return (
        <AppFrame>
            <StatusBar style="auto" />
            <ErrorBoundary>
                <AppLoader device={device} />
            </ErrorBoundary>
        </AppFrame>
    );
}
