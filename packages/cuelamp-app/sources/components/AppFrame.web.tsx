import { useEffect, type ReactNode } from 'react';
import { DialogHost } from './overlays/dialogPresenter.web';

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
