import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress(): void;
    color?: ColorName;
    size?: number;
    isBusy?: boolean;
    isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, size = 24, isBusy, isDisabled }: IconButtonProps) {
    return (
        <Tappable
            aria-label={label}
            onPress={onPress}
            disabled={isDisabled || isBusy}
            style={[styles.button, isDisabled && styles.disabled]}
        >
            {isBusy ? <Spinner /> : <Icon name={icon} size={size} color={color} />}
        </Tappable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.pill },
    disabled: { opacity: 0.3 },
}));
