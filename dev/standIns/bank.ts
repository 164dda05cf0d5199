import { createHmac, randomUUID } from 'node:crypto';
import { DAY_MS, SECOND_MS, toInstant } from '@cuelamp/core';
import fastify from 'fastify';
import { z } from 'zod';
import { generateAccounts, type SimpleFinAccount } from './bankAccounts';
import { BANK_FAULTS, type BankFault } from './bankFaults';
import { renderSetupPage } from './bankPage';
import type { StandInOptions } from './options';

const GENERATED_HISTORY_DAYS = 21;

const accountsQuerySchema = z.looseObject({
    'start-date': z.coerce.number().default(0),
    'end-date': z.coerce.number().default(Infinity),
});
type AccountsQuery = z.infer<typeof accountsQuerySchema>;

/** What one setup token gives access to. Change `accounts` or `errors` to change later responses. */
export interface BankLogin {
    setupToken: string;
    password: string;
    accounts?: SimpleFinAccount[];
    errors: string[];
    /** The query of each request for accounts. */
    requests: AccountsQuery[];
    isClaimed: boolean;
}

/** Passwords are derived and not stored, so an access URL stays valid after a restart. */
function derivePassword(username: string): string {
    return createHmac('sha256', 'development bank').update(username).digest('hex');
}

function presentAccount({ transactions, ...account }: SimpleFinAccount, query: AccountsQuery, rootUrl: string) {
    return {
        ...account,
        org: { ...account.org, 'sfin-url': rootUrl },
        'balance-date': Math.floor(Date.now() / SECOND_MS),
        transactions: transactions?.filter(({ posted }) => posted >= query['start-date'] && posted < query['end-date']),
    };
}

/** A SimpleFIN server on loopback. Set `faults.claim` or `faults.accounts` to make that request fail. */
export async function startBank({ port }: StandInOptions) {
    const loginsByUsername = new Map<string, BankLogin>();
    const faults: { claim?: BankFault; accounts?: BankFault } = {};
    const app = fastify({ forceCloseConnections: true });
    const getRootUrl = () => `${app.listeningOrigin}/simplefin`;

    /** Without `accounts`, and after a restart, a login has generated accounts. Its username starts with the date after which they have transactions. */
    function createLogin(accounts?: SimpleFinAccount[]): BankLogin {
        const historyMs = accounts ? 0 : GENERATED_HISTORY_DAYS * DAY_MS;
        const username = `${toInstant(Date.now() - historyMs).slice(0, 10)}-${randomUUID()}`;
        const setupToken = btoa(`${getRootUrl()}/claim/${username}`);
        const password = derivePassword(username);
        const login = { setupToken, password, accounts, errors: [], requests: [], isClaimed: false };
        loginsByUsername.set(username, login);
        return login;
    }

    app.get('/simplefin/create', (_request, reply) =>
        reply.type('text/html').send(renderSetupPage(createLogin().setupToken, faults.accounts)),
    );

    app.put<{ Body: string }>('/simplefin/fault', ({ body }, reply) => {
        faults.accounts = Object.hasOwn(BANK_FAULTS, body) ? (body as BankFault) : undefined;
        return reply.send();
    });

    app.post<{ Params: { username: string } }>('/simplefin/claim/:username', ({ params: { username } }, reply) => {
        if (faults.claim) return BANK_FAULTS[faults.claim](reply);
        const login = loginsByUsername.get(username);
        if (!login || login.isClaimed) return reply.status(403).send('Forbidden');
        login.isClaimed = true;
        return getRootUrl().replace('://', `://${username}:${login.password}@`);
    });

    app.get('/simplefin/accounts', (request, reply) => {
        const credentials = atob(request.headers.authorization?.replace('Basic ', '') ?? '');
        const [username = '', password] = credentials.split(':');
        if (password !== derivePassword(username)) return BANK_FAULTS.revoked(reply);

        const login = loginsByUsername.get(username);
        const query = accountsQuerySchema.parse(request.query);
        login?.requests.push(query);
        if (faults.accounts) return BANK_FAULTS[faults.accounts](reply);
        const accounts = login?.accounts ?? generateAccounts(username.slice(0, 10));
        return {
            errors: login?.errors ?? [],
            accounts: accounts.map((account) => presentAccount(account, query, getRootUrl())),
        };
    });

    await app.listen({ host: '127.0.0.1', port });
    return { createLogin, faults, environment: { BANK_URL: getRootUrl() }, stop: () => app.close() };
}
