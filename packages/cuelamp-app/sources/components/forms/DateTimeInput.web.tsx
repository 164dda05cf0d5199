import { useUnistyles } from 'react-native-unistyles';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
    const { theme, rt: runtime } = useUnistyles();
    const style = {
        boxSizing: 'border-box',
        width: '100%',
        height: theme.size.control,
        padding: `0 ${theme.space.sm}px 0 ${theme.space.md}px`,
        border: `1px solid ${theme.colors.divider}`,
        borderRadius: theme.radius.field,
        background: theme.colors.fill,
        color: theme.colors.text,
        colorScheme: runtime.themeName,
        font: `16px ${theme.typography.body.fontFamily}`,
    } as const;
    return (
        <input
            type={mode}
            aria-label={label}
            value={value}
            max={mode === 'date' ? '2199-12-31' : undefined}
            onChange={(event) => onChange(event.target.value)}
            style={style}
        />
    );
}
