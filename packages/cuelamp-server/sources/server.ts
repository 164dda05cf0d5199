import type { Logger } from 'pino';
import { createHttpServer, registerHttpApi } from './api/httpApi';
import { createMetricsServer } from './api/metrics';
import type { ServerContext } from './context';
import { DOMAINS } from './domains/domains';
import { startJobRunner } from './jobs/jobRunner';
import { attachLiveServer } from './live/liveServer';
import { mailSendJob } from './services/mail/mailSendJob';
import type { Services } from './services/services';
import type { Settings } from './settings';
import { rethrowListenError } from './startupError';
import { createPool } from './storage/database';
import { prepareDatabase } from './storage/databasePrepare';

/** The job queue and the socket adapter each hold one connection for LISTEN and share the rest. */
const MESSAGING_POOL_SIZE = 4;
const IDLE_CHECK_INTERVAL_MS = 100;

interface ServerOptions {
    settings: Settings;
    services: Services;
    logger: Logger;
    /** The exported browser app. Without it, only the API is served. */
    webAppDirectory?: string;
}

interface RunningServer {
    context: ServerContext;
    /** The address that the server listens on. */
    url: string;
    /** Stops accepting work, finishes running requests and jobs, and closes all connections. */
    stop(): Promise<void>;
}

export async function startServer({
    settings,
    services,
    logger,
    webAppDirectory,
}: ServerOptions): Promise<RunningServer> {
    const database = await prepareDatabase(settings, logger);
    const messagingPool = createPool({ connectionString: settings.DATABASE_URL, max: MESSAGING_POOL_SIZE }, logger);
    const app = createHttpServer(settings, logger);
    const live = attachLiveServer(app.server, messagingPool, { settings, services, database, logger });
    const context = { settings, services, database, logger, live };

    const metricsServer = settings.METRICS_PORT === undefined ? undefined : createMetricsServer(app, live.countSockets);
    await registerHttpApi(app, context, webAppDirectory);
    await metricsServer?.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT }).catch(rethrowListenError);
    const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch(rethrowListenError);
    const stopJobRunner = await startJobRunner(
        [mailSendJob, ...DOMAINS.flatMap((domain) => domain.jobs ?? [])],
        messagingPool,
        context,
    );

    async function stopServer(): Promise<void> {
        // Closing ends only the connections that are idle at that moment. A keep-alive one would stay open after its response.
        const idleCheckTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
        await Promise.all([app.close(), live.close(), metricsServer?.close(), stopJobRunner()]);
        clearInterval(idleCheckTimer);
        await Promise.all([database.destroy(), messagingPool.end()]);
    }
    return { context, url, stop: stopServer };
}
