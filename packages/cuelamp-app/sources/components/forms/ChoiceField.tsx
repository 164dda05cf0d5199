import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup } from '../ChipGroup';
import type { ChoiceProps } from '../SegmentedControl';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function ChoiceField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    options,
}: FieldProps<Values, Output> & Pick<ChoiceProps<unknown>, 'options'>) {
    const {
        field: { value, onChange },
        fieldState,
    } = useController({ control, name });
    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            <ChipGroup label={label} options={options} value={value} onChange={onChange} />
        </FieldFrame>
    );
}
