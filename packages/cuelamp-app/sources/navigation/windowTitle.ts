import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { createStore } from 'zustand/vanilla';
import { useRuntime } from '@/runtime';
import { commonText } from '@/text/common';
import { joinDetails } from '@/text/joinDetails';

export const windowTitleStore = createStore<{ prefix?: string; screenTitle?: string }>(() => ({}));

export function useScreenTitle(screenTitle: string): void {
    useFocusEffect(useCallback(() => windowTitleStore.setState({ screenTitle }), [screenTitle]));
}

/** Keeps the browser tab's title in step with `windowTitleStore`. */
export function useWindowTitle(): void {
    const { device } = useRuntime();
    useEffect(() => {
        function updateTitle(): void {
            const { prefix, screenTitle } = windowTitleStore.getState();
            device.setWindowTitle?.(joinDetails(prefix, screenTitle, commonText.appName));
        }
        updateTitle();
        return windowTitleStore.subscribe(updateTitle);
    }, [device]);
}
