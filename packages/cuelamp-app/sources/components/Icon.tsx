import Ionicons from '@expo/vector-icons/Ionicons';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
    /** Without a label the icon is decorative and hidden from screen readers. */
    label?: string;
}

export function Icon({ name, size = 24, color = 'text', label }: IconProps) {
    const { theme } = useUnistyles();
    return (
        <Ionicons
            name={name}
            size={size}
            color={theme.colors[color]}
            role={label ? 'img' : undefined}
            aria-label={label}
            aria-hidden={!label}
        />
    );
}
