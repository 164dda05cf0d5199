import { canManageIntegrations } from '@cuelamp/core';
import { EmptyState } from '@/components/EmptyState';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { reconcileText } from '@/text/reconcile';

export function NoTransactionsState() {
    const canConnect = canManageIntegrations(useMembership());
    const { title, message, askOwnerMessage, action } = reconcileText.noTransactions;
    return (
        <EmptyState
            icon="business-outline"
            title={title}
            message={canConnect ? message : askOwnerMessage}
            action={canConnect && { label: action, onPress: () => openScreen('Integrations') }}
        />
    );
}
