import { bankFailureSchema, bankImportRequestEdit, needsReconnecting, type BankConnection } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useAction } from '@/hooks/useAction';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { bankText } from '@/text/bank';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<BankConnection['status'], Tone> = {
    importing: 'blue',
    connected: 'green',
    disconnected: 'secondary',
    revoked: 'red',
    unpaid: 'red',
    rate_limited: 'amber',
    unavailable: 'amber',
    invalid_response: 'amber',
};

export function BankConnectionCard({ connection }: { connection: BankConnection }) {
    const { status, messages, lastSync } = connection;
    const submitEdit = useSubmitEdit();
    const { formatDayAndTime } = useTimeFormat();
    const [requestImport, isRequesting] = useAction(() => submitEdit(bankImportRequestEdit, {}));
    const failure = bankFailureSchema.safeParse(status).data;

    return (
        <Section
            isPadded
            title={bankText.connection}
            footer={needsReconnecting(connection) ? bankText.disconnect.note : bankText.schedule}
        >
            <Inline>
                <View style={styles.titles}>
                    <AppText variant="strong">{bankText.provider}</AppText>
                    <AppText variant="detail" color="secondary">
                        {lastSync ? bankText.lastImport(formatDayAndTime(lastSync)) : bankText.noImportYet}
                    </AppText>
                </View>
                <Badge hasDot label={bankText.status[status]} tone={STATUS_TONES[status]} />
            </Inline>
            <Callout tone={STATUS_TONES[status]} message={failure && bankText.failures[failure]} />
            {messages.map((message) => (
                <Callout key={message} tone="amber" icon="information-circle" message={message} />
            ))}
            {needsReconnecting(connection) ? (
                <Button label={bankText.reconnect} onPress={() => openScreen('BankConnect')} />
            ) : (
                <Button
                    icon="refresh"
                    label={bankText.importNow}
                    isBusy={isRequesting || status === 'importing'}
                    onPress={requestImport}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
