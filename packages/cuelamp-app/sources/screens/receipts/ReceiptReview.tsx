import { getReceiptDetails, toLocalDate, type Receipt } from '@cuelamp/core';
import { useEffect, useEffectEvent } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Section } from '@/components/Section';
import { goBack } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { expensesText } from '@/text/expenses';
import { receiptsText } from '@/text/receipts';
import { buildExpenseFormValues, ExpenseFields } from '../expenses/ExpenseFields';
import { ExpenseMatchSection } from './ExpenseMatchSection';
import { DuplicateNotice, ExtractionNotices, ReadStatusNotice } from './ReviewNotices';
import { useReceiptForm } from './useReceiptForm';

export function ReceiptReview({ receipt }: { receipt: Receipt }) {
    const { timezone } = useMembership();
    const details = getReceiptDetails(receipt);
    const defaultValues = buildExpenseFormValues({
        ...details,
        date: details.date ?? toLocalDate(receipt.uploadedAt, timezone),
    });
    const { form, match } = useReceiptForm({ defaultValues, resolveReceiptId: async () => receipt.id, onSave: goBack });

    // The category is filled in automatically, so a change to it alone is not typed input.
    const hasTypedInput = Object.keys(form.formState.dirtyFields).some((field) => field !== 'category');
    useDiscardGuard({ isDirty: hasTypedInput, isSubmitting: form.isSubmitting });

    const hasBeenRead = receipt.extracted !== null;
    const fillUneditedFields = useEffectEvent(() => form.reset(defaultValues, { keepDirtyValues: true }));
    useEffect(() => {
        if (hasBeenRead) fillUneditedFields();
    }, [hasBeenRead]);

    return (
        <>
            <ReadStatusNotice receipt={receipt} />
            <DuplicateNotice receipt={receipt} duplicateExpense={match.duplicateExpense} />
            <ExtractionNotices receipt={receipt} />
            <Section isPadded footer={hasBeenRead ? receiptsText.review.checkDetails : undefined}>
                <ExpenseFields
                    control={form.control}
                    amountLabel={expensesText.fields.total}
                    fallbackCategory={receipt.extracted?.category}
                    hasTax
                />
            </Section>
            <ExpenseMatchSection match={match} />
            <Callout message={form.formError} />
            <Button
                label={match.selectedExpense ? receiptsText.match.submit : receiptsText.match.create}
                isBusy={form.isSubmitting}
                onPress={form.submit}
            />
        </>
    );
}
