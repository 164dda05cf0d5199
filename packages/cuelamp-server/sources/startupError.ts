/** A failure that the operator can fix. Commands print its message without a stack trace. */
export class StartupError extends Error {}

export function exitOnError(error: unknown): never {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
}

/** Rethrows `error`, as a `StartupError` when it is EADDRINUSE. */
export function rethrowListenError(error: NodeJS.ErrnoException & { port?: number }): never {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${error.port} is already in use. Stop the program that uses it, or set another port.`);
}
