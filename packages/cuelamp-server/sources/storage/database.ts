import type { BaseRecord } from '@cuelamp/core';
import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startupError';
import type { EditLogRow, HistoryEntryRow } from './editLog';

export type RecordRow<R extends BaseRecord> = R & { workspaceId: string };

/** Each domain adds its tables by declaration merging, in its `tables.ts`. */
export interface Tables {
    workspaces: { id: string; revision: number };
    editLog: EditLogRow & { id: number };
    historyEntries: HistoryEntryRow;
}

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

const { builtins } = pg.types;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const recordTypeParsers = new pg.TypeOverrides();
recordTypeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
recordTypeParsers.setTypeParser(builtins.DATE, String);
recordTypeParsers.setTypeParser(builtins.INT8, Number);

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
    const pool = new pg.Pool({
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
        ...config,
    });
    // Without both listeners, a lost connection is an unhandled 'error' event that ends the process.
    pool.on('error', (error) => logger.debug({ reason: error.message }, 'Idle database connection removed'));
    pool.on('connect', (client) =>
        client.on('error', (error) => logger.warn({ reason: error.message }, 'Database connection lost')),
    );
    return pool;
}

/** Names of prepared statements, by SQL text. */
const statementNames = new Map<string, string>();

/** Runs `text` as a prepared statement, which skips planning. Column names are not converted. The set of distinct texts must be bounded. */
export async function runPrepared<Row>(database: Database, text: string, parameters: unknown[]): Promise<Row[]> {
    if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
    return (await database.withoutPlugins().executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}

async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    // The cast drops the cursor overload of `query`, which Kysely uses only for streaming.
    return {
        query: (text: string, values: unknown[]) => client.query({ text, values, name: statementNames.get(text) }),
        release: client.release,
    } as unknown as PostgresPoolClient;
}

/** Rows have camelCase keys, instants as ISO strings, dates as YYYY-MM-DD and bigints as numbers. */
export function openDatabase(connectionString: string, poolSize: number, logger: Logger): Database {
    const pool = createPool(
        { connectionString, max: poolSize, types: recordTypeParsers, idleTimeoutMillis: 60_000 },
        logger,
    );
    return new Kysely<Tables>({
        dialect: new PostgresDialect({ pool: { connect: () => acquireClient(pool), end: () => pool.end() } }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
}

/** Opens one connection, or throws a `StartupError` that says why PostgreSQL is unreachable. */
export async function connectClient(connectionString: string): Promise<pg.Client> {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect().catch((error: NodeJS.ErrnoException) => {
        throw new StartupError(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`,
        );
    });
    return client;
}
