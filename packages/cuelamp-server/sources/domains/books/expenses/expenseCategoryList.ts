import { getMonthStartDate, toLocalDate, type ReadContext } from '@cuelamp/core';
import type { Database } from '../../../storage/database';

const HISTORY_MONTH_COUNT = 12;
const MAX_CATEGORY_COUNT = 40;

export async function listExpenseCategories(
    database: Database,
    { workspaceId, now, timezone }: ReadContext,
): Promise<string[]> {
    const rows = await database
        .selectFrom('expenses')
        .select('category')
        .where('workspaceId', '=', workspaceId)
        .where('date', '>=', getMonthStartDate(toLocalDate(now, timezone), -HISTORY_MONTH_COUNT))
        .groupBy('category')
        .orderBy(({ fn }) => fn.countAll(), 'desc')
        .orderBy('category')
        .limit(MAX_CATEGORY_COUNT)
        .execute();
    return rows.map(({ category }) => category);
}
