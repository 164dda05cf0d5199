import { createContext, use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A bottom sheet supplies its own input component, which lets it follow the keyboard. */
export const InputComponentContext = createContext<{ Input: InputComponent }>({ Input: TextInput });

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
    ref?: Ref<TextInput>;
    leading?: ReactNode;
    trailing?: ReactNode;
    isInvalid?: boolean;
    isCompact?: boolean;
}

export function InputBox({
    leading,
    trailing,
    isInvalid = false,
    isCompact = false,
    onFocus,
    onBlur,
    ...inputProps
}: InputBoxProps) {
    const components = use(InputComponentContext);
    const { theme } = useUnistyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View
            style={[
                styles.box,
                !trailing && styles.endPadding,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
            ]}
        >
            {leading}
            <components.Input
                {...inputProps}
                placeholderTextColor={theme.colors.secondary}
                maxFontSizeMultiplier={2}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[styles.input(isCompact), inputProps.multiline && styles.multiline]}
            />
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingLeft: 14,
        borderRadius: theme.radius.field,
        borderWidth: 1,
        borderColor: theme.colors.divider,
        backgroundColor: theme.colors.fill,
    },
    endPadding: { paddingRight: 14 },
    focused: { borderColor: theme.colors.text },
    invalid: { borderColor: theme.colors.red },
    input: (isCompact: boolean) => ({
        flex: 1,
        minWidth: 0,
        minHeight: isCompact ? theme.size.touchTarget : theme.size.control - 2,
        paddingHorizontal: 0,
        fontFamily: theme.typography.body.fontFamily,
        fontSize: theme.typography.body.fontSize,
        color: theme.colors.text,
        _web: { outlineStyle: 'none' },
    }),
    multiline: { minHeight: 96, paddingVertical: theme.space.md, textAlignVertical: 'top' },
}));
