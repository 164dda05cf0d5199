import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { commonText } from '@/text/common';
import type { ColorName } from '@/theme';

export function Spinner({ color = 'secondary' }: { color?: ColorName }) {
    const { theme } = useUnistyles();
    return <ActivityIndicator color={theme.colors[color]} aria-label={commonText.loading} />;
}
