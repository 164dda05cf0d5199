import { canEditExpenses } from '@cuelamp/core';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ScreenParams } from '@/navigation/appArea';
import { setScreenParams } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { expensesText } from '@/text/expenses';
import { ReconcileView } from '../bank/ReconcileView';
import { useUnreconciledCount } from '../bank/useUnreconciledCount';
import { expenseFiltersSchema } from './expenseFilters';
import { ExpenseFormSheet } from './ExpenseFormSheet';
import { ExpenseListView } from './ExpenseListView';

export function ExpensesScreen(params: ScreenParams['Expenses']) {
    const [isAdding, setIsAdding] = useState(false);
    const unreconciledCount = useUnreconciledCount();
    const view = params.view === 'reconcile' ? 'reconcile' : 'all';
    const openExpenseForm = canEditExpenses(useMembership()) ? () => setIsAdding(true) : undefined;

    const header = {
        actions: openExpenseForm && (
            <IconButton icon="add" size={28} label={expensesText.newTitle} onPress={openExpenseForm} />
        ),
        toolbar: (
            <SegmentedControl<typeof view>
                label={expensesText.views.label}
                options={[
                    { value: 'all', label: expensesText.views.all },
                    { value: 'reconcile', label: expensesText.views.reconcile(unreconciledCount) },
                ]}
                value={view}
                onChange={(selectedView) => setScreenParams<'Expenses'>({ view: selectedView })}
            />
        ),
    };
    return (
        <>
            {view === 'reconcile' ? (
                <ReconcileView {...header} />
            ) : (
                <ExpenseListView {...header} filters={expenseFiltersSchema.parse(params)} onAdd={openExpenseForm} />
            )}
            {isAdding && <ExpenseFormSheet onClose={() => setIsAdding(false)} />}
        </>
    );
}
