import { createElement, type ComponentProps, type ComponentType } from 'react';
import { create } from 'zustand';
import { ReadState } from '@/components/ReadState';
import type * as deferredComponents from '@/screens/deferredComponents';
import { ConnectionError } from '@/sync/apiClient';

type DeferredComponents = typeof deferredComponents;

const useDeferredChunk = create<{ components?: DeferredComponents; error: Error | null }>(() => ({ error: null }));

/** Called as soon as the app has started, so that every screen opens at once and without a network. */
export function loadDeferredComponents(): void {
    useDeferredChunk.setState({ error: null });
    import('@/screens/deferredComponents').then(
        (components) => useDeferredChunk.setState({ components }),
        (cause: unknown) =>
            useDeferredChunk.setState({ error: new ConnectionError('Failed to load deferredComponents', { cause }) }),
    );
}

/** Returns a component that renders the named export of `screens/deferredComponents.ts` once that has loaded. */
export function deferComponent<Name extends keyof DeferredComponents>(
    name: Name,
): ComponentType<ComponentProps<DeferredComponents[Name]> & object> {
    return function DeferredComponent(props) {
        const { components, error } = useDeferredChunk();
        if (components) return createElement(components[name] as ComponentType<object>, props);
        return <ReadState reads={[{ isLoading: true, error, refetch: loadDeferredComponents }]} />;
    };
}
