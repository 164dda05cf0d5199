import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import type { DocumentPage } from '@/sync/useReceiptPages';
import { useConnectionState } from '@/sync/useSyncState';
import { commonText } from '@/text/common';
import { receiptsText } from '@/text/receipts';

const COMPACT_HEIGHT = 180;
const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface PageImageProps extends DocumentPage {
    /** Fits the page into a fixed height instead of filling the width. */
    isCompact: boolean;
}

export function PageImage({ pageNumber, uri, headers, isCompact }: PageImageProps) {
    // In a browser, expo-image downloads again whenever this object changes.
    const source = useMemo(() => ({ uri, headers }), [uri, headers]);
    const isOffline = useConnectionState().status === 'offline';
    const [aspectRatio, setAspectRatio] = useState<number>();
    const [hasFailed, setHasFailed] = useState(false);

    if (hasFailed) {
        return (
            <View style={[styles.page, styles.compactPage]}>
                <Icon name={isOffline ? 'cloud-offline-outline' : 'image-outline'} size={28} color="secondary" />
                <AppText color="secondary">
                    {isOffline ? commonText.needsInternet : receiptsText.document.unavailable}
                </AppText>
                <Button variant="link" label={commonText.retry} onPress={() => setHasFailed(false)} />
            </View>
        );
    }
    return (
        <View style={[styles.page, isCompact || !aspectRatio ? styles.compactPage : styles.fullPage(aspectRatio)]}>
            {!aspectRatio && (
                <View aria-hidden>
                    <Spinner />
                </View>
            )}
            <Image
                source={source}
                accessible
                accessibilityLabel={receiptsText.document.page(pageNumber)}
                contentFit="contain"
                // A disk cache would keep receipts on the device after sign-out.
                cachePolicy="memory"
                // The page is enlarged without being loaded again.
                allowDownscaling={false}
                onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
                onError={() => setHasFailed(true)}
                style={IMAGE_STYLE}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    page: { width: '100%', alignItems: 'center', justifyContent: 'center', gap: theme.space.xs },
    compactPage: { minHeight: COMPACT_HEIGHT },
    fullPage: (aspectRatio: number) => ({ aspectRatio }),
}));
