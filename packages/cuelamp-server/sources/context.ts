import type { Logger } from 'pino';
import type { LivePublisher } from './live/liveServer';
import type { Services } from './services/services';
import type { Settings } from './settings';
import type { Database } from './storage/database';

/** The dependencies of every route and job. */
export interface ServerContext {
    settings: Settings;
    services: Services;
    database: Database;
    live: LivePublisher;
    logger: Logger;
}
