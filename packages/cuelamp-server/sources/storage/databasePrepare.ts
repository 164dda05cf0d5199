import { Logger as WorkerLogger, runMigrations as migrateJobQueue } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { connectClient, openDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

/** Checks that PostgreSQL is reachable, applies all migrations and returns the open database. */
export async function prepareDatabase(
    { DATABASE_URL, DATABASE_POOL_SIZE }: Settings,
    logger: Logger,
): Promise<Database> {
    const lockClient = await connectClient(DATABASE_URL);
    try {
        // Serializes servers that start together. The lock ends with the connection.
        await lockClient.query("select pg_advisory_lock(hashtext('cuelamp migrations'))");
        await migrateJobQueue({
            connectionString: DATABASE_URL,
            logger: new WorkerLogger(() => (_level, message) => logger.debug(message)),
        });
        const database = openDatabase(DATABASE_URL, DATABASE_POOL_SIZE, logger);
        await migrateDatabase(database);
        return database;
    } finally {
        await lockClient.end();
    }
}
