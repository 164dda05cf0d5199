import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface CalloutProps {
    tone?: Tone;
    icon?: IconName;
    title?: string;
    /** Nothing is rendered without one. */
    message: string | undefined;
    action?: ReactNode;
}

/** A tinted message that screen readers announce. The default is an error. */
export function Callout({ tone = 'red', icon = 'alert-circle', title, message, action }: CalloutProps) {
    if (!message) return null;
    return (
        <View style={styles.callout(tone)}>
            <Icon name={icon} size={20} color={tone} />
            <View role="alert" aria-live="polite" style={styles.texts}>
                {title ? (
                    <AppText variant="detailStrong" color={tone}>
                        {title}
                    </AppText>
                ) : null}
                <AppText variant="detail" color={tone}>
                    {message}
                </AppText>
            </View>
            {action}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    callout: (tone: Tone) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space.sm,
        paddingHorizontal: theme.space.md,
        borderRadius: theme.radius.card,
        backgroundColor: theme.tints[tone],
    }),
    texts: { flex: 1, paddingVertical: theme.space.md },
}));
