import { canEditExpenses } from '@cuelamp/core';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import type { ScreenParams } from '@/navigation/appArea';
import { useMembership } from '@/sync/WorkspaceProvider';
import { expensesText } from '@/text/expenses';
import { expenseFiltersSchema } from './expenseFilters';
import { ExpenseFormSheet } from './ExpenseFormSheet';
import { ExpenseListView } from './ExpenseListView';

export function ExpensesScreen(params: ScreenParams['Expenses']) {
    const [isAdding, setIsAdding] = useState(false);
    const startAdding = canEditExpenses(useMembership()) ? () => setIsAdding(true) : undefined;
    const actions = startAdding && (
        <IconButton icon="add" size={28} label={expensesText.newTitle} onPress={startAdding} />
    );

    return (
        <>
            <ExpenseListView
                filters={expenseFiltersSchema.parse(params)}
                toolbar={null}
                actions={actions}
                onAdd={startAdding}
            />
            {isAdding && <ExpenseFormSheet onClose={() => setIsAdding(false)} />}
        </>
    );
}
