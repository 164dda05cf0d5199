import { bankDisconnectEdit, canReadBankTransactions, needsReconnecting, type BankConnection } from '@cuelamp/core';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { showToast } from '@/components/overlays/toast';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { bankText } from '@/text/bank';
import { useUnreconciledCount } from './useUnreconciledCount';

export function BankConnectionActions({ connection }: { connection: BankConnection }) {
    const submitEdit = useSubmitEdit();
    const canReconcile = canReadBankTransactions(useMembership());
    const unreconciledCount = useUnreconciledCount();
    const [disconnectBank] = useAction(async () => {
        const { title, message, action, done } = bankText.disconnect;
        if (!(await requestConfirmation({ title, message, confirmLabel: action, isDestructive: true }))) return;
        await submitEdit(bankDisconnectEdit, {});
        showToast(done);
    });

    return (
        <>
            {canReconcile && connection.lastSync !== null && (
                <Section>
                    <Row
                        icon="git-compare-outline"
                        iconColor="violet"
                        title={bankText.reconcile}
                        value={bankText.debitsLeft(unreconciledCount)}
                        onPress={() => openScreen('Expenses', { view: 'reconcile' })}
                    />
                </Section>
            )}
            {connection.status !== 'disconnected' && (
                <Section>
                    {!needsReconnecting(connection) && (
                        <Row icon="key-outline" title={bankText.reconnect} onPress={() => openScreen('BankConnect')} />
                    )}
                    <Row
                        icon="unlink-outline"
                        title={bankText.disconnect.action}
                        titleColor="red"
                        onPress={disconnectBank}
                    />
                </Section>
            )}
        </>
    );
}
