import {
    shiftCorrectionApproveEdit,
    shiftCorrectionDeclineEdit,
    shiftCorrectionType,
    shiftCorrectionWithdrawEdit,
} from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { FieldPair } from '@/components/forms/FieldPair';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { ReadState } from '@/components/ReadState';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { timesheetsText } from '@/text/timesheets';
import { CorrectionBadge } from './CorrectionBadge';
import { CorrectionDetails } from './CorrectionDetails';
import { useShiftFormat } from './useShiftFormat';

const text = timesheetsText.corrections;
const declineFormSchema = shiftCorrectionDeclineEdit.input.pick({ reason: true });

/** A correction request, which an owner or a manager reviews and its author can withdraw. */
export function CorrectionSheet({ correctionId: id, onClose }: { correctionId: string; onClose(): void }) {
    const membership = useMembership();
    const submitEdit = useSubmitEdit();
    const { getMemberName } = useShiftFormat();
    const correctionRead = useRecord(shiftCorrectionType, id);
    const correction = correctionRead.record;
    const isWaiting = correction?.status === 'pending';

    const declineForm = useSubmitForm({
        schema: declineFormSchema,
        defaultValues: { reason: '' },
        async onSubmit({ reason }) {
            await submitEdit(shiftCorrectionDeclineEdit, { id, reason });
            onClose();
            showToast(text.declinedToast);
        },
    });
    const [approveRequest, isApproving] = useAction(async () => {
        await submitEdit(shiftCorrectionApproveEdit, { id, reason: declineForm.getValues('reason') });
        onClose();
        showToast(text.approvedToast);
    });
    const [withdrawRequest] = useAction(async () => {
        if (
            !(await requestConfirmation({
                title: text.withdrawTitle,
                confirmLabel: text.withdrawConfirm,
                isDestructive: true,
            }))
        )
            return;
        await submitEdit(shiftCorrectionWithdrawEdit, { id });
        onClose();
    });

    return (
        <Sheet
            title={correction?.shiftId === null ? text.missedShift : text.correction}
            subtitle={correction && getMemberName(correction.memberId)}
            accessory={correction && <CorrectionBadge status={correction.status} />}
            isDirty={isWaiting && declineForm.isDirty}
            onClose={onClose}
        >
            <ReadState reads={[correctionRead]}>
                {correction ? (
                    <CorrectionDetails correction={correction} />
                ) : (
                    <EmptyState icon="arrow-undo-outline" title={text.withdrawn} />
                )}
            </ReadState>
            {isWaiting && shiftCorrectionApproveEdit.isAllowed(membership) && (
                <>
                    <Section isPadded>
                        <TextField
                            control={declineForm.control}
                            name="reason"
                            label={text.reply}
                            hint={text.replyHint}
                        />
                    </Section>
                    <Callout message={declineForm.formError} />
                    <FieldPair>
                        <Button
                            variant="secondary"
                            label={text.decline}
                            isBusy={declineForm.isSubmitting}
                            onPress={declineForm.submit}
                        />
                        <Button label={text.approve} isBusy={isApproving} onPress={approveRequest} />
                    </FieldPair>
                </>
            )}
            {isWaiting && correction.memberId === membership.memberId && (
                <Button variant="secondary" label={text.withdraw} onPress={withdrawRequest} />
            )}
        </Sheet>
    );
}
