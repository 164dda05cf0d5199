import { sql } from 'kysely';
import type { TestServer } from './testServer';

/** Returns every row of the application's tables as one text. */
export async function dumpDatabase({ context }: Pick<TestServer, 'context'>): Promise<string> {
    const { rows } = await sql<{
        contents: string;
    }>`select schema_to_xml('public', false, false, '')::text as contents`.execute(context.database);
    return rows.map(({ contents }) => contents).join();
}
