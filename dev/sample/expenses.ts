import { randomUUID } from 'node:crypto';
import { addDays, createExpenseRecord, getMonthStartDate, type SuggestedExpenseCategory } from '@cuelamp/core';
import { loadSampleReceipts } from './receipts';
import type { SampleStudio } from './team';

/** `monthlyCents` runs from this month backwards. 0 means that nothing was bought that month. */
type RecurringExpense = [
    vendor: string,
    category: SuggestedExpenseCategory,
    dayOfMonth: number,
    monthlyCents: number[],
];

const MONTH_COUNT = 6;

function repeatAmount(cents: number): number[] {
    return Array.from({ length: MONTH_COUNT }, () => cents);
}

const RECURRING_EXPENSES: RecurringExpense[] = [
    ['Harbor Lane Properties', 'Rent', 1, repeatAmount(280_000)],
    ['Waveform Audio Software', 'Software', 2, repeatAmount(9900)],
    ['City Power', 'Utilities', 3, [38_655, 41_210, 36_482, 33_907, 39_764, 42_318]],
    ['Corner Roasters', 'Hospitality', 5, [4620, 5180, 3895, 4760, 5240, 4410]],
    ['Ines Calloway', 'Contractors', 7, [45_000, 75_000, 60_000, 90_000, 52_500, 67_500]],
    ['Metro Fiber', 'Utilities', 9, repeatAmount(12_999)],
    ['Cable Barn', 'Supplies', 11, [8735, 12_460, 0, 6415, 15_890, 7325]],
    ['Keystone Mutual', 'Insurance', 12, repeatAmount(24_500)],
    ['Brightside Cleaning', 'Contractors', 14, repeatAmount(32_000)],
    ['Okada Piano Service', 'Repairs', 16, [16_500, 16_500, 0, 16_500, 34_000, 16_500]],
    ['Northline Pro Audio', 'Equipment', 18, [64_900, 89_900, 129_500, 37_800, 54_900, 71_250]],
    ['Dockside Grocery', 'Hospitality', 20, [9244, 11_873, 8416, 10_259, 7731, 9508]],
    ['Reel Tape Supply', 'Supplies', 21, [0, 0, 34_900, 0, 34_900, 0]],
    ['Wes Abara', 'Contractors', 23, [60_000, 48_000, 36_000, 72_000, 60_000, 42_000]],
    ['Local Sound Weekly', 'Marketing', 25, [15_000, 15_000, 0, 22_500, 0, 15_000]],
    ['Fleet Van Rental', 'Travel', 26, [0, 11_840, 0, 0, 9675, 0]],
    ['Harbor Card Services', 'Fees', 28, [14_312, 15_877, 13_490, 14_965, 12_708, 13_921]],
];

export async function loadSampleExpenses(studio: SampleStudio): Promise<void> {
    const expenses = RECURRING_EXPENSES.flatMap(([vendor, category, dayOfMonth, monthlyCents]) =>
        monthlyCents.map((amount, monthsAgo) => {
            const date = addDays(getMonthStartDate(studio.today, -monthsAgo), dayOfMonth - 1);
            return { id: randomUUID(), vendor, category, date, amount };
        }),
    );
    await studio.writeChanges(
        expenses.filter(({ amount, date }) => amount > 0 && date <= studio.today).map(createExpenseRecord),
    );
    await loadSampleReceipts(studio);
}
