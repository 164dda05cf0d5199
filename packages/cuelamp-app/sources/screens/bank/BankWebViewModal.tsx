import { useRef, useState } from 'react';
import { KeyboardAvoidingView, Linking, Modal, Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { WebView } from 'react-native-webview';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Stack';
import { bankText } from '@/text/bank';
import { commonText } from '@/text/common';

interface BankWebViewModalProps {
    url: string;
    onPaste(): void;
    onClose(): void;
}

/** The header names the current host, because the user types bank credentials into the page. */
export function BankWebViewModal({ url, onPaste, onClose }: BankWebViewModalProps) {
    const webViewRef = useRef<WebView>(null);
    const [currentUrl, setCurrentUrl] = useState(url);

    function renderError() {
        return (
            <View style={styles.error}>
                <EmptyState
                    icon="cloud-offline-outline"
                    title={commonText.loadFailed}
                    message={bankText.setup.pageFailed}
                    action={{ label: commonText.retry, onPress: () => webViewRef.current?.reload() }}
                />
            </View>
        );
    }

    return (
        <Modal animationType="slide" onRequestClose={onClose}>
            <View style={styles.container}>
                <Inline isSpread style={styles.header}>
                    <IconButton icon="close" label={commonText.close} onPress={onClose} />
                    <AppText variant="detailStrong" role="heading" numberOfLines={1} ellipsizeMode="head">
                        {new URL(currentUrl).host}
                    </AppText>
                    <IconButton
                        icon="open-outline"
                        label={bankText.setup.openInBrowser}
                        onPress={() => Linking.openURL(url)}
                    />
                </Inline>
                {/* On iOS the web view keeps its focused field above the keyboard by itself. */}
                <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" style={styles.page}>
                    <WebView
                        ref={webViewRef}
                        source={{ uri: url }}
                        originWhitelist={['https://*', new URL(url).origin]}
                        // A shared studio device must not stay signed in to the provider.
                        incognito
                        startInLoadingState
                        renderError={renderError}
                        onLoad={({ nativeEvent }) => setCurrentUrl(nativeEvent.url)}
                    />
                </KeyboardAvoidingView>
                <View style={styles.footer}>
                    <Button icon="clipboard-outline" label={bankText.setup.pasteCopiedToken} onPress={onPaste} />
                </View>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    container: {
        flex: 1,
        paddingTop: runtime.insets.top,
        paddingBottom: runtime.insets.bottom,
        backgroundColor: theme.colors.card,
    },
    header: { padding: theme.space.xs },
    page: { flex: 1 },
    error: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: theme.colors.page },
    footer: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md },
}));
