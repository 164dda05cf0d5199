import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';

const MIGRATIONS_DIRECTORY = new URL('./migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
    const migrations: Record<string, Migration> = {};
    for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
        if (!fileName.endsWith('.sql')) continue;
        const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
        migrations[fileName] = {
            async up(database) {
                await sql.raw(statements).execute(database);
            },
        };
    }
    return migrations;
}

/** Applies pending SQL files in name order, in one transaction and under a lock. */
export async function migrateDatabase(database: Database): Promise<void> {
    const { error } = await new Migrator({
        db: database,
        provider: { getMigrations: readMigrations },
    }).migrateToLatest();
    if (error) throw error;
}
