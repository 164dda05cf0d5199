import { userInfo } from 'node:os';
import { connectClient } from '@cuelamp/server/storage/database';

/** The PostgreSQL server on which development and test databases are created. */
const ADMIN_URL =
    process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;

export function getDatabaseUrl(name: string): string {
    return Object.assign(new URL(ADMIN_URL), { pathname: `/${name}` }).href;
}

export async function runAdminQuery<Row extends object>(text: string, parameters: unknown[] = []): Promise<Row[]> {
    const client = await connectClient(ADMIN_URL);
    try {
        return (await client.query<Row>(text, parameters)).rows;
    } finally {
        await client.end();
    }
}

export async function createDatabase(name: string): Promise<void> {
    await runAdminQuery(`create database "${name}"`);
}

export async function dropDatabase(name: string): Promise<void> {
    await runAdminQuery(`drop database if exists "${name}" with (force)`);
}
