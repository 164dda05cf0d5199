import { pino, type DestinationStream, type LogFn, type Logger } from 'pino';
import type { Settings } from './settings';

/** Leaves out the other properties of an error: PostgreSQL's `detail` quotes row values. */
function serializeError({ name, message, stack, code }: NodeJS.ErrnoException): object {
    return { name, message, stack, code };
}

/** @fastify/compress logs an error when a client disconnects during a response, which phones do routinely. */
function skipClientDisconnects(this: Logger, logArguments: Parameters<LogFn>, writeLog: LogFn): void {
    const [subject]: unknown[] = logArguments;
    if (!(subject instanceof Error && subject.message === 'premature close')) writeLog.apply(this, logArguments);
}

export function createLogger(settings: Pick<Settings, 'LOG_LEVEL'>, destination?: DestinationStream): Logger {
    return pino(
        {
            level: settings.LOG_LEVEL,
            serializers: { err: serializeError },
            hooks: { logMethod: skipClientDisconnects },
        },
        destination,
    );
}
