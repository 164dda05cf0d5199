import type { ServerContext } from '@cuelamp/server/context';
import { createLogger } from '@cuelamp/server/logger';
import { createServices } from '@cuelamp/server/services/services';
import { readSettings, type Environment } from '@cuelamp/server/settings';
import { openDatabase } from '@cuelamp/server/storage/database';
import { startServerProcess } from './serverProcess';
import { createTestEnvironment } from './testServer';

/** Starts the production entry point alone on a scratch database. `context` is for creating data from this process, and publishes no events. */
export async function startProductionServer(overrides: Environment = {}) {
    const { environment, standIns, databaseName, dispose } = await createTestEnvironment({
        DATABASE_POOL_SIZE: undefined,
        ...overrides,
    });
    let serverProcess = await startServerProcess(environment);

    const settings = readSettings(environment);
    const logger = createLogger({ LOG_LEVEL: 'silent' });
    const ignoreEvent = () => undefined;
    const context: ServerContext = {
        settings,
        logger,
        services: createServices(settings),
        database: openDatabase(settings.DATABASE_URL, 2, logger),
        live: { publishRevision: ignoreEvent, revokeTokens: ignoreEvent, revokeWorkspace: ignoreEvent },
    };

    return {
        url: serverProcess.url,
        context,
        environment,
        standIns,
        databaseName,
        readPeakMemoryMb: () => serverProcess.readPeakMemoryMb(),
        /** Resolves to the exit code. */
        stopProcess: (signal: NodeJS.Signals) => serverProcess.stop(signal),
        async restartProcess(): Promise<void> {
            serverProcess = await startServerProcess(environment);
        },
        async stop(): Promise<void> {
            await Promise.all([serverProcess.stop(), context.database.destroy()]);
            await dispose();
        },
    };
}
