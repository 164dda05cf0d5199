import { useRef, useState } from 'react';
import { showAlert } from '@/components/overlays/dialogs';
import { commonText } from '@/text/common';
import { describeError } from '@/text/errors';

/** Wraps an async handler: ignores taps while it runs, reports that state, and shows its error in a dialog. */
export function useAction<Arguments extends unknown[]>(
    action: (...args: Arguments) => Promise<unknown>,
): [run: (...args: Arguments) => void, isRunning: boolean] {
    const [isRunning, setIsRunning] = useState(false);
    // State alone would let a second tap through before the next render.
    const isLocked = useRef(false);

    async function runAction(...args: Arguments): Promise<void> {
        if (isLocked.current) return;
        isLocked.current = true;
        setIsRunning(true);
        try {
            await action(...args);
        } catch (error) {
            void showAlert(commonText.actionFailed, describeError(error));
        } finally {
            isLocked.current = false;
            setIsRunning(false);
        }
    }

    return [runAction, isRunning];
}
