import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { ScrollContainer } from '@/components/ScrollContainer';
import { Stack } from '@/components/Stack';
import { useScreenTitle } from '@/navigation/windowTitle';
import { commonText } from '@/text/common';

interface AuthLayoutProps {
    title: string;
    intro: string;
    /** Shows the wordmark instead of the title. */
    hasWordmark?: boolean;
    children: ReactNode;
}

/** The layout of screens outside a workspace. */
export function AuthLayout({ title, intro, hasWordmark, children }: AuthLayoutProps) {
    useScreenTitle(title);
    return (
        <View role="main" style={styles.screen}>
            <ScrollContainer>
                <Stack gap="lg" style={styles.content}>
                    <BrandMark size={56} />
                    <Stack gap="xs" style={styles.titles}>
                        <AppText variant={hasWordmark ? 'wordmark' : 'figure'} role="heading">
                            {hasWordmark ? commonText.appName : title}
                        </AppText>
                        <AppText color="secondary">{intro}</AppText>
                    </Stack>
                    {children}
                </Stack>
            </ScrollContainer>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.card },
    content: {
        flexGrow: 1,
        alignSelf: 'center',
        justifyContent: 'center',
        width: '100%',
        maxWidth: 420,
        paddingHorizontal: 28,
        paddingTop: 28,
        paddingBottom: runtime.insets.bottom + 48,
    },
    titles: { marginBottom: theme.space.sm },
}));
