import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

export interface ToggleProps {
    label: string;
    isOn: boolean;
    isDisabled?: boolean;
    onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, isDisabled, onChange }: ToggleProps) {
    const { theme } = useUnistyles();
    return (
        <Switch
            aria-label={label}
            value={isOn}
            disabled={isDisabled}
            onValueChange={onChange}
            trackColor={{ true: theme.colors.green }}
        />
    );
}
