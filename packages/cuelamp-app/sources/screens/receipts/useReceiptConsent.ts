import { receiptConsentEndpoint, receiptConsentGrantEndpoint, receiptConsentRevokeEndpoint } from '@cuelamp/core';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { useCallEndpoint, useEndpoint } from '@/sync/useEndpoint';
import { receiptsText } from '@/text/receipts';

export type ConsentOutcome = 'granted' | 'declined' | 'no_reader';

export function useReceiptConsent() {
    const consent = useEndpoint(receiptConsentEndpoint, {});
    const callEndpoint = useCallEndpoint();

    /** Shows the consent dialog if it is needed. It asks the server, because another device may have revoked consent. */
    async function requestConsent(): Promise<ConsentOutcome> {
        const { readerName, grantedAt } = await callEndpoint(receiptConsentEndpoint, {});
        if (!readerName) return 'no_reader';
        if (!grantedAt) {
            const isAllowed = await requestConfirmation({
                title: receiptsText.consent.title(readerName),
                message: receiptsText.consent.message(readerName),
                confirmLabel: receiptsText.consent.allow,
                cancelLabel: receiptsText.consent.decline,
            });
            if (!isAllowed) return 'declined';
            await callEndpoint(receiptConsentGrantEndpoint, { readerName });
        }
        consent.refetch();
        return 'granted';
    }

    async function revokeConsent(): Promise<void> {
        await callEndpoint(receiptConsentRevokeEndpoint, {});
        consent.refetch();
    }

    return { consent, requestConsent, revokeConsent };
}
