import { sql } from 'kysely';
import type { Database } from '../../storage/database';

export function readPaymentTotals(database: Database, workspaceId: string, { from, to }: { from: string; to: string }) {
    return database
        .selectFrom('payments')
        .select([
            sql<string>`date_trunc('month', date::timestamp)::date`.as('month'),
            sql<number>`sum(amount)::bigint`.as('amount'),
        ])
        .where('workspaceId', '=', workspaceId)
        .where('date', '>=', from)
        .where('date', '<=', to)
        .where('reversedAt', 'is', null)
        .groupBy('month')
        .orderBy('month')
        .execute();
}
