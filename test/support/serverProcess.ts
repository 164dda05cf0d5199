import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Environment } from '@cuelamp/server/settings';
import { waitUntil } from './polling';

const SERVER_ENTRY_POINT = new URL('../../packages/cuelamp-server/sources/main.ts', import.meta.url);
const START_TIMEOUT_MS = 60_000;

/** Starts the production entry point as a child process. It needs `npm run build`. */
export async function startServerProcess(environment: Environment, entryPoint = SERVER_ENTRY_POINT) {
    const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(entryPoint)], {
        env: { ...process.env, HOST: '127.0.0.1', LOG_LEVEL: 'error', ...environment },
        stdio: ['ignore', 'inherit', 'inherit'],
    });
    const killChild = () => child.kill('SIGKILL');
    process.once('exit', killChild);
    const exited = once(child, 'exit').finally(() => process.off('exit', killChild));
    const url = `http://127.0.0.1:${environment.PORT}`;
    await waitUntil(() => {
        if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode} during startup`);
        return fetch(`${url}/health`).then(
            (response) => response.ok,
            () => false,
        );
    }, START_TIMEOUT_MS);

    return {
        url,
        /** Resolves to the exit code. */
        async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
            child.kill(signal);
            await exited;
            return child.exitCode;
        },
        /** Linux only. */
        async readPeakMemoryMb(): Promise<number> {
            return Number(/VmHWM:\s+(\d+) kB/.exec(await readFile(`/proc/${child.pid}/status`, 'utf8'))?.[1]) / 1024;
        },
    };
}
