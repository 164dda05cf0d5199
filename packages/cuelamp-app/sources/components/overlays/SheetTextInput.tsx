import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentProps } from 'react';
import type { InputComponent } from '../forms/InputBox';

const KeyboardTrackingInput = BottomSheetTextInput as InputComponent;

/**
 * A sheet's portal delivers props one render late, and a native input reverts its text to a stale `value`.
 * This input therefore shows the typed text until `value` has caught up with it or has replaced it.
 */
export function SheetTextInput({ value = '', onChangeText, ...props }: ComponentProps<InputComponent>) {
    const [pendingTexts, setPendingTexts] = useState<string[]>([]);
    const [previousValue, setPreviousValue] = useState(value);
    if (value !== previousValue) {
        const valueIndex = pendingTexts.lastIndexOf(value);
        setPendingTexts(valueIndex === -1 ? [] : pendingTexts.slice(valueIndex + 1));
        setPreviousValue(value);
    }

    function handleChangeText(text: string): void {
        setPendingTexts((texts) => [...texts, text]);
        onChangeText?.(text);
    }

    return <KeyboardTrackingInput {...props} value={pendingTexts.at(-1) ?? value} onChangeText={handleChangeText} />;
}
