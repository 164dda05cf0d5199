import { formatAmount, formatDate, type Expense, type SuggestedExpenseCategory } from '@cuelamp/core';
import type { IconName } from '@/components/Icon';
import { Row, type RowProps } from '@/components/Row';
import { expensesText } from '@/text/expenses';
import { joinDetails } from '@/text/joinDetails';

const CATEGORY_ICONS = new Map<string, IconName>(
    Object.entries({
        Supplies: 'cube-outline',
        Equipment: 'mic-outline',
        Repairs: 'construct-outline',
        Hospitality: 'cafe-outline',
        Contractors: 'people-outline',
        Rent: 'key-outline',
        Utilities: 'flash-outline',
        Software: 'laptop-outline',
        Insurance: 'shield-checkmark-outline',
        Marketing: 'megaphone-outline',
        Travel: 'car-outline',
        Fees: 'card-outline',
        Other: 'pricetag-outline',
    } satisfies Record<SuggestedExpenseCategory, IconName>),
);

export function ExpenseRow({ expense, ...rowProps }: { expense: Expense } & Partial<RowProps>) {
    return (
        <Row
            icon={CATEGORY_ICONS.get(expense.category) ?? 'pricetag-outline'}
            iconColor="violet"
            title={expense.vendor}
            subtitle={joinDetails(
                formatDate(expense.date, 'monthDay'),
                expense.category,
                expense.receiptId && expensesText.hasReceipt,
            )}
            figure={formatAmount(expense.amount)}
            {...rowProps}
        />
    );
}
