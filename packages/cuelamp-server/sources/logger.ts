import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Leaves out the other properties of an error: PostgreSQL's `detail` quotes row values. */
function serializeError({ name, message, stack, code }: NodeJS.ErrnoException): object {
    return { name, message, stack, code };
}

export function createLogger(settings: Pick<Settings, 'LOG_LEVEL'>, destination?: DestinationStream): Logger {
    return pino({ level: settings.LOG_LEVEL, serializers: { err: serializeError } }, destination);
}
