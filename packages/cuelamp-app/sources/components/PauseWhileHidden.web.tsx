import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/** A covered screen has `display: none` in a browser. A list that measured itself then would lose its scroll offset. */
export function PauseWhileHidden({ children }: { children: ReactNode }) {
    return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
