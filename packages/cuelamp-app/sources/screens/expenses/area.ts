import { canReadExpenses } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { expensesText } from '@/text/expenses';
import { ExpensesScreen } from './ExpensesScreen';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Expenses: { from?: string; to?: string; category?: string; hasReceipt?: string; view?: 'all' | 'reconcile' };
        Expense: { id: string };
    }
}

export const expensesArea: AppArea = {
    screens: {
        Expenses: {
            path: 'expenses',
            tab: 'More',
            Component: ExpensesScreen,
            isAllowed: canReadExpenses,
            menu: { section: 'books', title: expensesText.title, icon: 'wallet-outline', color: 'violet' },
        },
    },
};
