import { Linking, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Section } from '@/components/Section';
import { Inline, Stack } from '@/components/Stack';
import { useConnectionState } from '@/sync/useSyncState';
import { commonText } from '@/text/common';
import { receiptsText } from '@/text/receipts';
import { UploadProgress } from './UploadProgress';
import type { ReceiptCapture } from './useReceiptCapture';

const labels = receiptsText.capture;
const PICKER_BUTTONS = [
    { source: 'library', icon: 'images-outline' },
    { source: 'files', icon: 'document-outline' },
] as const;

interface CaptureCardProps {
    capture: ReceiptCapture;
    /** Offered when a file cannot be uploaded. */
    onEnterManually?(): void;
}

function CaptureProblem({ capture: { state, resubmitDraft }, onEnterManually }: CaptureCardProps) {
    const isOffline = useConnectionState().status === 'offline';
    if (state.status === 'denied') {
        return (
            <Stack gap="xs">
                <Callout tone="amber" icon="lock-closed-outline" {...labels.denied[state.source]} />
                <Button variant="link" label={labels.openSettings} onPress={() => Linking.openSettings()} />
            </Stack>
        );
    }
    const failure = state.status === 'failed' ? state : undefined;
    if (!failure && !isOffline) return null;

    const retryDraft = failure?.retryDraft;
    return (
        <Stack gap="xs">
            {failure ? (
                <Callout title={labels.failedTitle} message={failure.message} />
            ) : (
                <Callout
                    tone="amber"
                    icon="cloud-offline-outline"
                    title={commonText.needsInternet}
                    message={labels.offline}
                />
            )}
            <Inline gap="xxl" style={styles.links}>
                {retryDraft && (
                    <Button
                        variant="link"
                        icon="refresh"
                        label={commonText.retry}
                        onPress={() => resubmitDraft(retryDraft)}
                    />
                )}
                {onEnterManually && (
                    <Button
                        variant="link"
                        icon="create-outline"
                        label={labels.enterManually}
                        onPress={onEnterManually}
                    />
                )}
            </Inline>
        </Stack>
    );
}

export function CaptureCard({ capture, onEnterManually }: CaptureCardProps) {
    const { state, progress, captureFile, cancelUpload } = capture;
    if (state.status === 'processing') {
        return (
            <Section isPadded footer={labels.formats}>
                <Stack gap="xl" style={styles.progress}>
                    <UploadProgress progress={progress} />
                    {progress !== undefined && (
                        <Button variant="secondary" label={commonText.cancel} onPress={cancelUpload} />
                    )}
                </Stack>
            </Section>
        );
    }
    return (
        <Section isPadded footer={labels.formats}>
            <CaptureProblem capture={capture} onEnterManually={onEnterManually} />
            <Stack gap="sm">
                <Button icon="camera-outline" label={labels.camera} onPress={() => captureFile('camera')} />
                <Inline style={styles.pickers}>
                    {PICKER_BUTTONS.map(({ source, icon }) => (
                        <View key={source} style={styles.picker}>
                            <Button
                                variant="secondary"
                                icon={icon}
                                label={labels[source]}
                                onPress={() => captureFile(source)}
                            />
                        </View>
                    ))}
                </Inline>
            </Stack>
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    links: { justifyContent: 'center', flexWrap: 'wrap', rowGap: 0 },
    pickers: { flexWrap: 'wrap' },
    picker: { flexGrow: 1 },
    // As tall as the buttons that it replaces, so that the list below does not move.
    progress: { minHeight: 2 * theme.size.control + theme.space.sm, justifyContent: 'center' },
}));
