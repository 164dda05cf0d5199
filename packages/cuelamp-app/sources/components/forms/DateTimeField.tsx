import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function DateTimeField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    mode,
}: FieldProps<Values, Output> & Pick<DateTimeInputProps, 'mode'>) {
    const {
        field: { value, onChange },
        fieldState,
    } = useController({ control, name });
    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            <DateTimeInput mode={mode} label={label} value={value} onChange={onChange} />
        </FieldFrame>
    );
}
