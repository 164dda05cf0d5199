import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    action?: { label: string; onPress(): void } | false;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
    return (
        <View style={styles.container}>
            <View style={styles.iconCircle}>
                <Icon name={icon} size={28} color="secondary" />
            </View>
            <AppText variant="strong" align="center" style={styles.title}>
                {title}
            </AppText>
            {message ? (
                <AppText variant="detail" color="secondary" align="center" style={styles.message}>
                    {message}
                </AppText>
            ) : null}
            {action ? (
                <View style={styles.action}>
                    <Button label={action.label} onPress={action.onPress} />
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { alignItems: 'center', gap: theme.space.xs, paddingVertical: 32, paddingHorizontal: theme.space.xxl },
    iconCircle: {
        width: 56,
        height: 56,
        marginBottom: theme.space.sm,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 28,
        backgroundColor: theme.colors.divider,
    },
    title: { maxWidth: '100%' },
    message: { maxWidth: 320 },
    action: { marginTop: theme.space.md, minWidth: 200 },
}));
