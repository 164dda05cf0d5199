import { exitOnError } from './startupError';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Calls `stop` once on SIGINT or SIGTERM, then exits. npm forwards signals, so one Ctrl-C can arrive twice. */
export function stopOnSignal(stop: () => Promise<void>): void {
    let isStopping = false;
    function handleSignal(): void {
        if (isStopping) return;
        isStopping = true;
        setTimeout(() => exitOnError(new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)), SHUTDOWN_TIMEOUT_MS);
        stop().then(() => process.exit(0), exitOnError);
    }
    process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
