import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { commonText } from '@/text/common';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputBoxProps;

export function TextField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    ...inputProps
}: TextFieldProps<Values, Output>) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            <InputBox
                aria-label={label}
                ref={ref}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                isInvalid={fieldState.invalid}
                {...inputProps}
            />
        </FieldFrame>
    );
}

export function EmailField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
    return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

/** Holds dollars as text. Parse it with core's `amountTextSchema`. */
export function AmountField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
    return (
        <TextField
            inputMode="decimal"
            placeholder="0.00"
            selectTextOnFocus
            leading={
                <AppText color="secondary" aria-hidden>
                    $
                </AppText>
            }
            {...props}
        />
    );
}

export function PasswordField<Values extends FieldValues, Output>(
    props: TextFieldProps<Values, Output> & { autoComplete: 'current-password' | 'new-password' },
) {
    const [isRevealed, setIsRevealed] = useState(false);
    const revealButton = (
        <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            size={22}
            color="secondary"
            label={isRevealed ? commonText.hidePassword : commonText.showPassword}
            onPress={() => setIsRevealed(!isRevealed)}
        />
    );
    return (
        <TextField
            secureTextEntry={!isRevealed}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={revealButton}
            {...props}
        />
    );
}
