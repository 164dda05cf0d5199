import { memberList, receiptList } from '@cuelamp/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { openScreen } from '@/navigation/navigate';
import { useReceiptUpload } from '@/sync/useReceiptUpload';
import { useRecords, useRecordsById } from '@/sync/useRecords';
import { receiptsText } from '@/text/receipts';
import { CaptureCard } from './CaptureCard';
import { ManualReceiptSheet, type ManualEntry } from './ManualReceiptSheet';
import { ReceiptRow } from './ReceiptRow';
import { useReceiptCapture } from './useReceiptCapture';
import { useReceiptConsent } from './useReceiptConsent';

export function ReceiptsScreen() {
    const navigation = useNavigation();
    const members = useRecordsById(memberList);
    const unmatched = useRecords(receiptList, { matched: false });
    const matched = useRecords(receiptList, { matched: true }, { isPaged: true });
    const [manualEntry, setManualEntry] = useState<ManualEntry>();

    const { requestConsent } = useReceiptConsent();
    const upload = useReceiptUpload();
    const capture = useReceiptCapture(upload, async (draft) => {
        const outcome = await requestConsent();
        if (outcome !== 'granted') return setManualEntry({ draft, reason: outcome });
        await upload.uploadReceipt(draft, { aiConsent: true });
        if (navigation.isFocused()) openScreen('Receipt', { id: draft.id });
    });

    function handleManualSave(): void {
        setManualEntry(undefined);
        capture.resetCapture();
    }

    return (
        <ListScreen
            title={receiptsText.title}
            header={<CaptureCard capture={capture} onEnterManually={() => setManualEntry({})} />}
            sections={[
                { key: 'unmatched', title: receiptsText.sections.unmatched, items: unmatched.items },
                { key: 'matched', title: receiptsText.sections.matched, items: matched.items },
            ]}
            paging={matched}
            renderRow={(receipt) => (
                <ReceiptRow
                    receipt={receipt}
                    uploaderName={members.get(receipt.uploadedBy)?.displayName}
                    isPending={matched.isPending(receipt.id)}
                />
            )}
            empty={
                <ReadState reads={[unmatched, matched]}>
                    <EmptyState icon="receipt-outline" {...receiptsText.empty} />
                </ReadState>
            }
        >
            {manualEntry && (
                <ManualReceiptSheet
                    {...manualEntry}
                    onSave={handleManualSave}
                    onClose={() => setManualEntry(undefined)}
                />
            )}
        </ListScreen>
    );
}
