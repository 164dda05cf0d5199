import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Inline, Stack } from '@/components/Stack';
import { receiptsText } from '@/text/receipts';

/** `progress` is undefined before the upload starts. */
export function UploadProgress({ progress }: { progress: number | undefined }) {
    const label = progress === undefined ? receiptsText.capture.preparing : receiptsText.capture.uploading;
    return (
        <Stack gap="sm">
            <Inline isSpread>
                <AppText variant="strong">{label}</AppText>
                {progress !== undefined && (
                    <AppText variant="mono" color="secondary">{`${Math.round(progress * 100)}%`}</AppText>
                )}
            </Inline>
            <ProgressBar value={progress ?? 0} total={1} label={label} color="violet" />
        </Stack>
    );
}
