import { parseArgs } from 'node:util';
import { ROLE_LABELS } from '@cuelamp/core';
import { createLogger } from '@cuelamp/server/logger';
import { startServer } from '@cuelamp/server/server';
import { createServices } from '@cuelamp/server/services/services';
import { isLoopbackUrl, readSettings } from '@cuelamp/server/settings';
import { stopOnSignal } from '@cuelamp/server/shutdown';
import { exitOnError, rethrowListenError, StartupError } from '@cuelamp/server/startupError';
import getPort from 'get-port';
import { createDatabase, dropDatabase, getDatabaseUrl, runAdminQuery } from './databases';
import { createGateway, INBOX_PATH } from './gateway';
import { startMetro } from './metro';
import { loadSample } from './sample';
import { TEST_PASSWORD } from './sample/studioBuilder';
import { SAMPLE_STAFF } from './sample/team';
import { startStandIns } from './standIns';

const DATABASE_NAME = 'cuelamp_dev';
const SAMPLE_LOADED_COMMENT = 'Cuelamp sample loaded';

/** The comment is set last, so an interrupted first run starts over. */
async function isSampleLoaded(): Promise<boolean> {
    const rows = await runAdminQuery(
        "select from pg_database where datname = $1 and shobj_description(oid, 'pg_database') = $2",
        [DATABASE_NAME, SAMPLE_LOADED_COMMENT],
    );
    return rows.length > 0;
}

function printInstructions(publicUrl: string): void {
    const logins = Object.values(SAMPLE_STAFF).map(({ role, email }) => `    ${ROLE_LABELS[role].padEnd(12)}${email}`);
    console.log(`\n  Cuelamp is running at ${publicUrl}\n  Mail arrives at       ${publicUrl}${INBOX_PATH}\n`);
    console.log(
        `  Test logins, all with the password "${TEST_PASSWORD}":\n${logins.join('\n')}\n\n  Press Ctrl-C to stop.\n`,
    );
}

async function main(): Promise<void> {
    const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
    const host = process.env.HOST ?? 'localhost';
    const port = Number(process.env.PORT ?? 4400);
    const publicUrl = process.env.PUBLIC_URL ?? `http://${host === '0.0.0.0' ? 'localhost' : host}:${port}`;
    if ((await getPort({ port })) !== port)
        throw new StartupError(`Port ${port} is already in use. Stop the program that uses it, or set PORT.`);

    const needsSample = options.reset || !(await isSampleLoaded());
    if (needsSample) {
        await dropDatabase(DATABASE_NAME);
        await createDatabase(DATABASE_NAME);
    }
    const standIns = await startStandIns(publicUrl, port + 1).catch(rethrowListenError);
    const environment = {
        ...standIns.environment,
        DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
        PUBLIC_URL: 'http://localhost',
        SECRET_KEY: 'development-only-secret-key-0123456789',
        FILES_DIR: '.data/files',
        PORT: '0',
        LOG_LEVEL: 'warn',
    };
    // PUBLIC_URL is set after validation because a phone reaches a development server over plain HTTP.
    const settings = { ...readSettings(environment), PUBLIC_URL: publicUrl };
    const server = await startServer({ settings, services: createServices(settings), logger: createLogger(settings) });
    stopOnSignal(server.stop);

    if (needsSample) {
        console.log('Loading the sample studio…');
        await loadSample(server.context, standIns);
        await runAdminQuery(`comment on database ${DATABASE_NAME} is '${SAMPLE_LOADED_COMMENT}'`);
    }
    console.log('Bundling the app…');
    const metroUrl = await startMetro(publicUrl, isLoopbackUrl(`http://${host}`));
    await createGateway({ publicUrl, apiUrl: server.url, metroUrl }, standIns.mail.messages)
        .listen({ host, port })
        .catch(rethrowListenError);
    printInstructions(publicUrl);
}

main().catch(exitOnError);
