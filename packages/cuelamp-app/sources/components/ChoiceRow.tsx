import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

/** One option of a single-choice list. */
export function ChoiceRow({
    isSelected,
    trailing,
    ...rowProps
}: Omit<RowProps, 'selection'> & { isSelected: boolean }) {
    const checkmark = isSelected && <Icon name="checkmark" size={20} color="blue" />;
    return (
        <Row
            {...rowProps}
            selection={{ role: 'radio', isChecked: isSelected }}
            trailing={
                <>
                    {trailing}
                    {checkmark}
                </>
            }
        />
    );
}
