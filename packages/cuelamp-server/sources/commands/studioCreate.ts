import { parseArgs } from 'node:util';
import { emailSchema, nameSchema, timezoneSchema } from '@cuelamp/core';
import { z } from 'zod';
import { createWorkspace } from '../domains/team/workspaceCreate';
import { createLogger } from '../logger';
import { createServices } from '../services/services';
import { readSettings } from '../settings';
import { exitOnError, StartupError } from '../startupError';
import { prepareDatabase } from '../storage/databasePrepare';

const USAGE =
    'Usage: npm run studio:create -- --name "Studio name" --timezone America/New_York --owner owner@example.com';
const argumentsSchema = z.strictObject({ name: nameSchema, timezone: timezoneSchema, owner: emailSchema });

function readArguments(): z.infer<typeof argumentsSchema> {
    const option = { type: 'string' } as const;
    const { values, positionals } = parseArgs({
        options: { name: option, timezone: option, owner: option },
        strict: false,
    });
    if (positionals.length > 0)
        throw new StartupError(
            `Unexpected argument "${positionals[0]}". Put quotes around a value with spaces.\n${USAGE}`,
        );
    const result = argumentsSchema.safeParse({ ...values });
    if (!result.success) throw new StartupError(`${z.prettifyError(result.error)}\n${USAGE}`);
    return result.data;
}

async function main(): Promise<void> {
    const { name, timezone, owner } = readArguments();
    const settings = readSettings(process.env);
    const database = await prepareDatabase(settings, createLogger(settings));
    await createWorkspace({ database, settings, services: createServices(settings) }, { name, timezone }, owner);
    await database.destroy();
    console.log(`Opened ${name} (${timezone}). The server mails the invitation to ${owner} as soon as it is running.`);
}

main().catch(exitOnError);
