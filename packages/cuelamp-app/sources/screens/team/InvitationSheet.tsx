import {
    canManageRole,
    invitationResendEdit,
    invitationWithdrawEdit,
    memberType,
    ROLE_LABELS,
    type Invitation,
} from '@cuelamp/core';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { teamText } from '@/text/team';
import { InvitationExpiryBadge } from './InvitationExpiryBadge';
import { useGrantableRoles } from './useGrantableRoles';

const text = teamText.invitation;

export function InvitationSheet({ invitation, onClose }: { invitation: Invitation; onClose(): void }) {
    const { id, email, role, invitedBy, expiresAt } = invitation;
    const submitEdit = useSubmitEdit();
    const inviter = useRecord(memberType, invitedBy).record;
    const canResend = useGrantableRoles().includes(role);
    const canWithdraw = canManageRole(useMembership(), role);

    const [resendInvitation, isResending] = useAction(async () => {
        await submitEdit(invitationResendEdit, { id });
        onClose();
        showToast(teamText.invite.sent(email));
    });
    const [withdrawInvitation] = useAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: text.withdrawTitle,
            message: text.withdrawMessage(email),
            confirmLabel: text.withdrawConfirm,
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await submitEdit(invitationWithdrawEdit, { id });
        onClose();
        showToast(text.withdrawn);
    });

    return (
        <Sheet title={text.title} subtitle={email} onClose={onClose}>
            <Section footer={canResend ? text.footer : undefined}>
                <Row title={teamText.role} value={ROLE_LABELS[role]} />
                {inviter && <Row title={text.invitedBy} value={inviter.displayName} />}
                <Row title={text.link} trailing={<InvitationExpiryBadge expiresAt={expiresAt} />} />
            </Section>
            <Stack gap="sm">
                {canResend && <Button label={text.resend} isBusy={isResending} onPress={resendInvitation} />}
                {canWithdraw && <Button variant="secondary" label={text.withdraw} onPress={withdrawInvitation} />}
            </Stack>
        </Sheet>
    );
}
