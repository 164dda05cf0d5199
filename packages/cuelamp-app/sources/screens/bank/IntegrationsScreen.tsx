import { bankConnectionList, bankSetupEndpoint } from '@cuelamp/core';
import { EmptyState } from '@/components/EmptyState';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { openScreen } from '@/navigation/navigate';
import { useEndpoint } from '@/sync/useEndpoint';
import { useRecords } from '@/sync/useRecords';
import { bankText } from '@/text/bank';
import { BankAccountSections } from './BankAccountSections';
import { BankConnectionActions } from './BankConnectionActions';
import { BankConnectionCard } from './BankConnectionCard';
import { OfflineCallout } from './OfflineCallout';

function NoConnectionState() {
    const setup = useEndpoint(bankSetupEndpoint, {});
    if (setup.data?.url === null) return <EmptyState icon="business-outline" {...bankText.notSetUp} />;
    return (
        <EmptyState
            icon="business-outline"
            {...bankText.empty}
            action={{ label: bankText.connect, onPress: () => openScreen('BankConnect') }}
        />
    );
}

export function IntegrationsScreen() {
    const connections = useRecords(bankConnectionList, {});
    const [connection] = connections.items;
    return (
        <Screen title={bankText.title}>
            <ReadState reads={[connections]}>
                <OfflineCallout />
                {connection ? (
                    <>
                        <BankConnectionCard connection={connection} />
                        <BankAccountSections connection={connection} />
                        <BankConnectionActions connection={connection} />
                    </>
                ) : (
                    <NoConnectionState />
                )}
            </ReadState>
        </Screen>
    );
}
