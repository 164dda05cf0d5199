import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

const CONTENT_STYLE = { flexGrow: 1 };

/** Focusable, so that a page without controls can be scrolled by keyboard. */
export function ScrollContainer({ children }: { children: ReactNode }) {
    return (
        <ScrollView tabIndex={0} contentContainerStyle={CONTENT_STYLE}>
            {children}
        </ScrollView>
    );
}
