import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '@/theme';
import { AppText } from './AppText';
import { Dot } from './Dot';

export function Badge({ label, tone, hasDot }: { label: string; tone: Tone; hasDot?: boolean }) {
    return (
        <View style={styles.badge(tone)}>
            {hasDot && <Dot color={tone} />}
            <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={1.4}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    badge: (tone: Tone) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space.xs,
        paddingVertical: theme.space.xs,
        paddingHorizontal: 10,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.tints[tone],
    }),
}));
