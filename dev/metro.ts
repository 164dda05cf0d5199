import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { StartupError } from '@cuelamp/server/startupError';
import getPort from 'get-port';

const DEFAULT_METRO_PORT = 8081;
const POLL_INTERVAL_MS = 250;

/** Starts Expo's bundler on the development entry point and resolves once the browser bundle is built. It ends with this process. */
export async function startMetro(publicUrl: string, isLoopback: boolean): Promise<string> {
    const port = await getPort({ port: DEFAULT_METRO_PORT });
    const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
    const child = spawn(
        process.execPath,
        [expoCli, 'start', '--port', String(port), isLoopback ? '--localhost' : '--lan'],
        {
            cwd: import.meta.dirname,
            stdio: ['ignore', 'ignore', 'inherit'],
            env: {
                ...process.env,
                APP_VARIANT: 'development',
                EXPO_NO_TELEMETRY: '1',
                EXPO_OFFLINE: '1',
                EXPO_PUBLIC_SERVER_URL: publicUrl,
            },
        },
    );
    process.on('exit', () => child.kill());

    const url = `http://localhost:${port}`;
    while (child.exitCode === null) {
        const html = await fetch(url).then(
            (response) => response.text(),
            () => '',
        );
        const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
        if (bundlePath) {
            await (await fetch(url + bundlePath)).arrayBuffer();
            return url;
        }
        await sleep(POLL_INTERVAL_MS);
    }
    throw new StartupError(`Expo's bundler exited with code ${child.exitCode}.`);
}
