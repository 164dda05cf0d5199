import { ownershipTransferEdit, workspaceDeleteEndpoint, type Member } from '@cuelamp/core';
import { useState } from 'react';
import { Callout } from '@/components/Callout';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime';
import { DeleteConfirmationForm } from '@/screens/account/DeleteConfirmationForm';
import { useCallEndpoint } from '@/sync/useEndpoint';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { teamText } from '@/text/team';
import { MemberPickerSheet } from './MemberPickerSheet';

function OwnershipTransferSheet({ onClose }: { onClose(): void }) {
    const text = teamText.transfer;
    const { memberId } = useMembership();
    const submitEdit = useSubmitEdit();
    const [transferOwnership] = useAction(async ({ id, displayName }: Member) => {
        const isConfirmed = await requestConfirmation({
            title: text.confirmTitle(displayName),
            message: text.confirmMessage,
            confirmLabel: text.confirm,
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await submitEdit(ownershipTransferEdit, { id });
        onClose();
        showToast(text.done(displayName));
    });
    return (
        <MemberPickerSheet
            title={text.title}
            subtitle={text.intro}
            isEligible={({ id }) => id !== memberId}
            onSelect={transferOwnership}
            onClose={onClose}
        />
    );
}

function WorkspaceDeleteSheet({ onClose }: { onClose(): void }) {
    const text = teamText.deleteStudio;
    const { auth } = useRuntime();
    const { name } = useMembership();
    const callEndpoint = useCallEndpoint();

    async function deleteWorkspace(confirmation: { confirm: string }): Promise<void> {
        await callEndpoint(workspaceDeleteEndpoint, confirmation);
        await auth.refreshMemberships();
    }

    return (
        <Sheet title={text.title} subtitle={name} onClose={onClose}>
            <Callout icon="warning" message={text.warning(name)} />
            <Section isPadded>
                <DeleteConfirmationForm submitLabel={text.title} onSubmit={deleteWorkspace} />
            </Section>
        </Sheet>
    );
}

/** The two ways for an owner to give up the open workspace. */
export function OwnershipSection({ title }: { title: string }) {
    const [openSheet, setOpenSheet] = useState<'transfer' | 'delete'>();
    const closeSheet = () => setOpenSheet(undefined);
    return (
        <>
            <Section title={title}>
                <Row
                    icon="swap-horizontal-outline"
                    iconColor="blue"
                    title={teamText.transfer.title}
                    onPress={() => setOpenSheet('transfer')}
                />
                <Row
                    icon="trash-outline"
                    title={teamText.deleteStudio.title}
                    titleColor="red"
                    onPress={() => setOpenSheet('delete')}
                />
            </Section>
            {openSheet === 'transfer' && <OwnershipTransferSheet onClose={closeSheet} />}
            {openSheet === 'delete' && <WorkspaceDeleteSheet onClose={closeSheet} />}
        </>
    );
}
