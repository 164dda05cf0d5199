import { createBankClient } from '@cuelamp/server/services/bank/bankClient';
import fastify from 'fastify';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startBank } from '../../dev/standIns/bank';
import { CHECKING_ACCOUNT } from '../../dev/standIns/bankAccounts';
import { BANK_FAULT_CASES } from '../support/testBank';

const RANGE = { from: '2027-05-01T00:00:00.000Z', to: '2027-06-01T00:00:00.000Z' };
const SHORT_TIMEOUTS = { claimMs: 50, accountsMs: 50 };

let bank, client, allowedServer, outsideServer;

/** A loopback server that records each request and answers with `respond`. */
async function startRecordingServer() {
    const app = fastify({ forceCloseConnections: true });
    const server = { requests: [], respond: (reply) => reply.send(''), stop: () => app.close() };
    app.all('/*', (request, reply) => {
        server.requests.push(request.headers);
        return server.respond(reply);
    });
    return Object.assign(server, { origin: await app.listen({ host: '127.0.0.1', port: 0 }) });
}

function createClient(standIn, timeouts) {
    return createBankClient({ ...standIn.environment, BANK_ORIGINS: [allowedServer.origin] }, timeouts);
}

function claimNewToken() {
    return client.claimAccessUrl(bank.createLogin([CHECKING_ACCOUNT]).setupToken);
}

beforeEach(async () => {
    bank = await startBank({ port: 0 });
    allowedServer = await startRecordingServer();
    outsideServer = await startRecordingServer();
    client = createClient(bank);
});

afterEach(() => Promise.all([bank.stop(), allowedServer.stop(), outsideServer.stop()]));

test('a request for accounts sends version 1 and epoch seconds, and does not ask for pending rows', async () => {
    const login = bank.createLogin([CHECKING_ACCOUNT]);

    await client.fetchAccountSet(await client.claimAccessUrl(login.setupToken), RANGE);

    expect(login.requests).toEqual([{ version: '1', 'start-date': 1809129600, 'end-date': 1811808000 }]);
});

test('percent-encoded credentials are decoded into the Basic header', async () => {
    allowedServer.respond = (reply) => reply.send({ errors: [], accounts: [] });

    await client.fetchAccountSet(allowedServer.origin.replace('://', '://user:p%40ss@'), RANGE);

    expect(allowedServer.requests).toMatchObject([{ authorization: `Basic ${btoa('user:p@ss')}` }]);
});

test('a token pasted with quotes and line breaks is claimed', async () => {
    const login = bank.createLogin([]);

    await client.claimAccessUrl(`"${login.setupToken.replace(/.{30}/g, '$&\r\n ')}"`);

    expect(login.isClaimed).toBe(true);
});

test.for(['hello', '!!!', btoa('not a URL')])('the text %j is refused as a token', async (text) => {
    await expect(client.claimAccessUrl(text)).rejects.toMatchObject({ code: 'invalid_setup_token' });
});

test('a token for an origin outside the settings is refused without a request', async () => {
    const claim = client.claimAccessUrl(btoa(`${outsideServer.origin}/simplefin/claim/1`));

    await expect(claim).rejects.toMatchObject({ code: 'origin_not_allowed' });
    expect(outsideServer.requests).toEqual([]);
});

test('a claimed access URL outside the settings is rejected', async () => {
    allowedServer.respond = (reply) => reply.send(outsideServer.origin.replace('://', '://user:password@'));

    const claim = client.claimAccessUrl(btoa(`${allowedServer.origin}/claim/1`));

    await expect(claim).rejects.toMatchObject({ failure: 'invalid_response' });
});

test('a stored access URL whose origin left the settings gets no request', async () => {
    await expect(client.fetchAccountSet(outsideServer.origin, RANGE)).rejects.toMatchObject({ failure: 'revoked' });
    expect(outsideServer.requests).toEqual([]);
});

test('a redirect is not followed', async () => {
    allowedServer.respond = (reply) => reply.redirect(outsideServer.origin, 307);

    const claim = client.claimAccessUrl(btoa(`${allowedServer.origin}/claim/1`));

    await expect(claim).rejects.toMatchObject({ failure: 'unavailable' });
    expect(outsideServer.requests).toEqual([]);
});

test.for(BANK_FAULT_CASES)('the fault %s fails a claim as %s', async ([fault, failure]) => {
    bank.faults.claim = fault;

    await expect(claimNewToken()).rejects.toMatchObject({ failure });
});

test.for(['hang', 'hangInBody'])('the fault %s times out a claim', async (fault) => {
    bank.faults.claim = fault;

    const claim = createClient(bank, SHORT_TIMEOUTS).claimAccessUrl(bank.createLogin([]).setupToken);

    await expect(claim).rejects.toMatchObject({ failure: 'unavailable' });
});

test('credentials from one run of the stand-in work in the next', async ({ onTestFinished }) => {
    const accessUrl = new URL(await claimNewToken());
    const restartedBank = await startBank({ port: 0 });
    onTestFinished(restartedBank.stop);
    accessUrl.port = new URL(restartedBank.environment.BANK_URL).port;

    const { accounts } = await createClient(restartedBank).fetchAccountSet(accessUrl.href, RANGE);

    expect(accounts).toContainEqual(expect.objectContaining({ name: CHECKING_ACCOUNT.name }));
});
