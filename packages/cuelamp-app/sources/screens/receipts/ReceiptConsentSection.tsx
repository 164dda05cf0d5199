import { canEditExpenses } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useMembership } from '@/sync/WorkspaceProvider';
import { describeError } from '@/text/errors';
import { receiptsText } from '@/text/receipts';
import { useReceiptConsent } from './useReceiptConsent';

const ROW_PROPS = { title: receiptsText.consent.setting, icon: 'scan-outline', iconColor: 'violet' } as const;

/** The Settings section that grants and revokes consent. A member who lost the permission can still revoke. */
export function ReceiptConsentSection() {
    const membership = useMembership();
    const { consent, requestConsent, revokeConsent } = useReceiptConsent();
    const [setConsent, isSaving] = useAction((isOn: boolean) => (isOn ? requestConsent() : revokeConsent()));

    const isGranted = Boolean(consent.data?.grantedAt);
    if (!canEditExpenses(membership) && !isGranted) return null;
    if (!consent.data) {
        return (
            <Section title={receiptsText.title}>
                <Row
                    {...ROW_PROPS}
                    subtitle={consent.error ? describeError(consent.error) : undefined}
                    trailing={consent.isLoading && <Spinner />}
                />
            </Section>
        );
    }

    const { readerName } = consent.data;
    const { grantedFooter, revokedFooter, noReader, notSetUp } = receiptsText.consent;
    if (!readerName) {
        return (
            <Section title={receiptsText.title} footer={noReader}>
                <Row {...ROW_PROPS} value={notSetUp} />
            </Section>
        );
    }
    return (
        <Section title={receiptsText.title} footer={isGranted ? grantedFooter(readerName) : revokedFooter(readerName)}>
            <SwitchRow {...ROW_PROPS} isOn={isGranted} isDisabled={isSaving} onChange={setConsent} />
        </Section>
    );
}
