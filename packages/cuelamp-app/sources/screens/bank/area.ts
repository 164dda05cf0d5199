import { canManageIntegrations, canReadBankTransactions, canViewReports } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { bankText } from '@/text/bank';
import { reportsText } from '@/text/reports';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        /** `date` is any day in the period. */
        Reports: { unit?: string; date?: string };
        Integrations: NoParams;
        BankConnect: NoParams;
        BankTransactions: { accountId?: string };
    }
}

export const bankArea: AppArea = {
    screens: {
        Reports: {
            path: 'reports',
            tab: 'More',
            Component: deferComponent('ReportsScreen'),
            isAllowed: canViewReports,
            menu: { section: 'books', title: reportsText.menuTitle, icon: 'bar-chart-outline', color: 'green' },
        },
        Integrations: {
            path: 'integrations',
            tab: 'More',
            Component: deferComponent('IntegrationsScreen'),
            isAllowed: canManageIntegrations,
            menu: { section: 'books', title: bankText.title, icon: 'business-outline', color: 'blue' },
        },
        BankConnect: {
            path: 'integrations/connect',
            tab: 'More',
            Component: deferComponent('BankConnectScreen'),
            isAllowed: canManageIntegrations,
        },
        BankTransactions: {
            path: 'bank-transactions',
            tab: 'More',
            Component: deferComponent('BankTransactionsScreen'),
            isAllowed: canReadBankTransactions,
        },
    },
};
