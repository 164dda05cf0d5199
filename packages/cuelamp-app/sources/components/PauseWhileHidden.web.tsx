import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/**
 * A covered screen has `display: none` in a browser. A list that measured itself then would lose its scroll offset.
 * React's `Activity` is unsuitable: it runs effect cleanups, and a disposed FlashList throws when its data shrinks.
 */
export function PauseWhileHidden({ children }: { children: ReactNode }) {
    return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
