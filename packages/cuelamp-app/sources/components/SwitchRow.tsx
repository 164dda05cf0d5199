import { Row, type RowProps } from './Row';
import { Toggle } from './Toggle';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
    isOn: boolean;
    isDisabled?: boolean;
    onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
    return (
        <Row
            {...rowProps}
            action={<Toggle label={rowProps.title} isOn={isOn} isDisabled={isDisabled} onChange={onChange} />}
        />
    );
}
