import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Keeps the focused field, its error and a button below it above the keyboard. */
const KEYBOARD_CLEARANCE = 110;
const CONTENT_STYLE = { flexGrow: 1 };

export function ScrollContainer({ children }: { children: ReactNode }) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={CONTENT_STYLE}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}
