import { deviceSignOutEndpoint, signedInDeviceListEndpoint, type SignedInDevice } from '@cuelamp/core';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useCallEndpoint, useEndpoint } from '@/sync/useEndpoint';
import { accountText } from '@/text/account';

const text = accountText.devices;

function SignedInDeviceRow({ device, onSignedOut }: { device: SignedInDevice; onSignedOut(): unknown }) {
    const { id, deviceName, lastUsedAt, isCurrent } = device;
    const callEndpoint = useCallEndpoint();
    const { formatDayAndTime } = useTimeFormat();
    const [signOutDevice, isSigningOut] = useAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: text.signOutTitle(deviceName),
            message: text.signOutMessage,
            confirmLabel: accountText.signOut.action,
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await callEndpoint(deviceSignOutEndpoint, { id });
        await onSignedOut();
    });
    return (
        <Row
            icon={deviceName.startsWith('Browser') ? 'desktop-outline' : 'phone-portrait-outline'}
            title={deviceName}
            subtitle={isCurrent ? text.inUse : text.lastUsed(formatDayAndTime(lastUsedAt))}
            trailing={isCurrent && <Badge label={text.current} tone="green" />}
            action={
                !isCurrent && (
                    <Button
                        size="small"
                        variant="secondary"
                        label={accountText.signOut.action}
                        accessibilityLabel={text.signOutLabel(deviceName)}
                        isBusy={isSigningOut}
                        onPress={signOutDevice}
                    />
                )
            }
        />
    );
}

export function SignedInDevicesScreen() {
    const devices = useEndpoint(signedInDeviceListEndpoint, {});
    return (
        <Screen title={text.title}>
            <ReadState reads={[devices]}>
                <Section footer={text.footer}>
                    {devices.data?.items.map((device) => (
                        <SignedInDeviceRow key={device.id} device={device} onSignedOut={devices.refetch} />
                    ))}
                </Section>
            </ReadState>
        </Screen>
    );
}
