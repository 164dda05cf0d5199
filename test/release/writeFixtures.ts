// Records a small database and a phone's storage in test/fixtures/<version>/. Run it once per release, with pg_dump on PATH.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { findRecords, RECORD_TYPES, Refusal } from '@cuelamp/core';
import { version } from '../../package.json';
import { listActions } from '../simulation/actions';
import { listReadableLists } from '../simulation/checks';
import { createRandom, EmptyListError } from '../simulation/random';
import { createSeededStudio } from '../simulation/simulation';
import { NETWORKS, startTestDevice } from '../support/testDevice';
import { startTestServer } from '../support/testServer';
import { addRemainingRecordTypes } from './remainingRecords';

const ONLINE_ROUND_COUNT = 3;

const server = await startTestServer();
const random = createRandom(1);
const studio = await createSeededStudio(server, random);
const device = await startTestDevice(server.url, studio.owner);
for (const list of listReadableLists(device)) await device.loadList(list);

async function submitEveryAction(): Promise<void> {
    for (const submitAction of listActions(device, random)) {
        try {
            await submitAction();
        } catch (error) {
            if (!(error instanceof Refusal || error instanceof EmptyListError)) throw error;
        }
        await device.sync.drainQueue();
    }
}

for (let round = 0; round < ONLINE_ROUND_COUNT; round++) await submitEveryAction();
device.network = NETWORKS.offline;
await submitEveryAction();
await device.sync.close();
await addRemainingRecordTypes(server, studio);

const recordsByCollection: Record<string, unknown[]> = {};
for (const recordType of RECORD_TYPES) {
    const records = await studio.read(findRecords(recordType, {}));
    if (records.length === 0) throw new Error(`The fixture has no record of collection "${recordType.collection}"`);
    recordsByCollection[recordType.collection] = records;
}

const dump = execFileSync(
    'pg_dump',
    [
        '--no-owner',
        '--no-privileges',
        '--inserts',
        '--exclude-schema=graphile_worker',
        server.context.settings.DATABASE_URL,
    ],
    { encoding: 'utf8' },
);
const directory = `test/fixtures/${version}`;
const { userId, workspaceId, token, email } = studio.owner;
await mkdir(directory, { recursive: true });
// Without comments and psql's backslash commands, the dump runs as one query.
await writeFile(`${directory}/database.sql`, dump.replace(/^(--.*|\\.*)?\n/gm, ''));
await writeFile(
    `${directory}/device-storage.json`,
    JSON.stringify(Object.fromEntries(device.storage.entries), null, 1),
);
await writeFile(
    `${directory}/expected.json`,
    JSON.stringify({
        recordedAt: server.clock.getNow(),
        serverUrl: server.url,
        owner: { userId, workspaceId, token, email },
        queuedEditCount: device.getQueueState().edits.length,
        recordsByCollection,
    }),
);
await server.stop();
