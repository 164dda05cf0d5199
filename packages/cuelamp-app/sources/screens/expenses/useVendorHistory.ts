import { expenseList, searchSchema, type Expense } from '@cuelamp/core';
import { useRecords } from '@/sync/useRecords';

const MIN_SEARCH_LENGTH = 2;
const MAX_COMPLETION_COUNT = 4;

interface VendorHistory {
    /** Earlier vendors whose name contains the text. */
    completions: string[];
    /** The latest expense of the vendor with exactly this name, ignoring case. */
    latestExpense: Expense | undefined;
}

export function useVendorHistory(vendorText: string): VendorHistory {
    const search = (searchSchema.safeParse(vendorText).data ?? '').toLowerCase();
    const { items } = useRecords(
        expenseList,
        { search },
        { isPaged: true, isEnabled: search.length >= MIN_SEARCH_LENGTH },
    );
    const latestExpense = items.find(({ vendor }) => vendor.toLowerCase() === search);
    const vendors = items.map(({ vendor }) => vendor).filter((vendor) => vendor.toLowerCase().includes(search));
    return { latestExpense, completions: latestExpense ? [] : [...new Set(vendors)].slice(0, MAX_COMPLETION_COUNT) };
}
