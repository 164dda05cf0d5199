import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createLogger } from './logger';
import { startServer } from './server';
import { createServices } from './services/services';
import { readSettings } from './settings';
import { stopOnSignal } from './shutdown';
import { exitOnError, StartupError } from './startupError';

const webAppDirectory = fileURLToPath(new URL('../../cuelamp-app/dist/web', import.meta.url));

async function main(): Promise<void> {
    const settings = readSettings(process.env);
    if (!existsSync(webAppDirectory))
        throw new StartupError('The browser app is not built. Run `npm run build` first.');
    const server = await startServer({
        settings,
        services: createServices(settings),
        logger: createLogger(settings),
        webAppDirectory,
    });
    stopOnSignal(server.stop);
}

main().catch(exitOnError);
