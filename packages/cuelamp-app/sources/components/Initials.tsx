import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '@/theme';
import { AppText } from './AppText';

const TONES: Tone[] = ['blue', 'green', 'violet', 'amber'];

function getInitials(name: string): string {
    const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
    return [firstWord, otherWords.at(-1) ?? '']
        .map((word) => [...word][0] ?? '')
        .join('')
        .toUpperCase();
}

/** A person's initials on a tint derived from their UUID. */
export function Initials({ id, name, size = 36 }: { id: string; name: string; size?: number }) {
    const tone = TONES[Number.parseInt(id.slice(-2), 16) % TONES.length] ?? 'secondary';
    return (
        <View aria-hidden style={styles.circle(tone, size)}>
            <AppText variant={size > 48 ? 'title' : 'detailStrong'} color={tone} allowFontScaling={false}>
                {getInitials(name)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    circle: (tone: Tone, size: number) => ({
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.tints[tone],
    }),
}));
