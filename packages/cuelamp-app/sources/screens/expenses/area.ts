import { canEditExpenses, canReadExpenses, expenseList } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { useRecords } from '@/sync/useRecords';
import { expensesText } from '@/text/expenses';
import { receiptsText } from '@/text/receipts';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Receipts: NoParams;
        Receipt: { id: string };
        Expenses: { from?: string; to?: string; category?: string; hasReceipt?: string; view?: 'all' | 'reconcile' };
        Expense: { id: string };
    }
}

/** Keeps the latest expenses cached, so that they can be edited offline. */
function RecentExpensesCache(): null {
    useRecords(expenseList, {}, { isPaged: true });
    return null;
}

export const expensesArea: AppArea = {
    Background: RecentExpensesCache,
    screens: {
        Receipts: {
            path: 'receipts',
            tab: 'More',
            Component: deferComponent('ReceiptsScreen'),
            isAllowed: canEditExpenses,
            menu: { section: 'books', title: receiptsText.title, icon: 'receipt-outline', color: 'amber' },
        },
        Receipt: {
            path: 'receipts/:id',
            tab: 'More',
            Component: deferComponent('ReceiptScreen'),
            isAllowed: canEditExpenses,
        },
        Expenses: {
            path: 'expenses',
            tab: 'More',
            Component: deferComponent('ExpensesScreen'),
            isAllowed: canReadExpenses,
            menu: { section: 'books', title: expensesText.title, icon: 'wallet-outline', color: 'violet' },
        },
        Expense: {
            path: 'expenses/:id',
            tab: 'More',
            Component: deferComponent('ExpenseScreen'),
            isAllowed: canReadExpenses,
        },
    },
};
