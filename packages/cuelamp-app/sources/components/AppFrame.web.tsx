import { useEffect, type ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { DialogHost } from './overlays/dialogPresenter.web';

// On by default on phones. In a browser it takes inactive tabs out of the layout and the focus order.
enableScreens();

/** react-native-web activates only buttons with Space, but ARIA also expects it of these roles. */
function activateOnSpace(event: KeyboardEvent): void {
    const { key, target } = event;
    if (
        key !== ' ' ||
        !(target instanceof HTMLElement) ||
        !['checkbox', 'radio', 'switch', 'tab'].includes(target.role ?? '')
    )
        return;
    event.preventDefault();
    target.click();
}

export function AppFrame({ children }: { children: ReactNode }) {
    useEffect(() => {
        document.addEventListener('keydown', activateOnSpace, { capture: true });
        return () => document.removeEventListener('keydown', activateOnSpace, { capture: true });
    }, []);
    return (
        <>
            {children}
            <DialogHost />
        </>
    );
}
