import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import type { ReadStatus } from '@/sync/useRecords';
import { patchText } from '@/text/patch';
import { usePatch } from './usePatch';

interface MissingRecordScreenProps {
    recordType: { label: string };
    /** The read of a record that is not part of `usePatch`. */
    read?: ReadStatus;
}

/** Replaces a screen whose record is still loading, failed to load or has been deleted. */
export function MissingRecordScreen({ recordType, read }: MissingRecordScreenProps) {
    const { reads } = usePatch();
    return (
        <Screen title={patchText.title}>
            <ReadState reads={read ? [...reads, read] : reads}>
                <EmptyState
                    icon="help-circle-outline"
                    title={patchText.missing.title(recordType.label)}
                    message={patchText.missing.message}
                />
            </ReadState>
        </Screen>
    );
}
