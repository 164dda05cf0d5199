import { expenseCategoryListEndpoint, SUGGESTED_EXPENSE_CATEGORIES } from '@cuelamp/core';
import { useEndpoint } from '@/sync/useEndpoint';

/** The studio's own categories, most used first, followed by the remaining suggested ones. */
export function useExpenseCategories(): string[] {
    const { data } = useEndpoint(expenseCategoryListEndpoint, {});
    return [...new Set([...(data?.items ?? []), ...SUGGESTED_EXPENSE_CATEGORIES])];
}
