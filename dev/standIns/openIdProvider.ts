import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';
import Provider, {
    type AccountClaims,
    type Adapter,
    type AdapterPayload,
    type ClientMetadata,
    type InteractionResults,
} from 'oidc-provider';

const SIGN_IN_PATH = '/sign-in/';
const LIFETIME_SECONDS = 600;

const SIGN_IN_PAGE = `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>Development sign-in service</title><link rel="icon" href="data:,">
<style>
    form { display: grid; gap: 16px; max-width: 340px; margin: 48px auto; font-family: system-ui }
    input:not([type=checkbox]), button { box-sizing: border-box; width: 100%; padding: 12px; font: inherit }
</style>
<form method="post">
    <h1>Development sign-in service</h1>
    <label>Email <input name="email" type="email" required autofocus></label>
    <label>Name <input name="name"></label>
    <label>Subject <input name="subject" placeholder="Defaults to the address above"></label>
    <label><input name="isVerified" type="checkbox" checked> Address is verified</label>
    <button>Continue</button>
    <button name="isCancelled" formnovalidate>Cancel</button>
</form>`;

/** Stores the instances of one of the provider's models. */
function createMemoryAdapter(): Adapter {
    const payloads = new Map<string, AdapterPayload>();
    return {
        upsert: async (id, payload) => void payloads.set(id, payload),
        find: async (id) => payloads.get(id),
        findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
        findByUserCode: async (userCode) => [...payloads.values()].find((payload) => payload.userCode === userCode),
        consume: async (id) => void payloads.set(id, { ...payloads.get(id), consumed: Math.floor(Date.now() / 1000) }),
        destroy: async (id) => void payloads.delete(id),
        async revokeByGrantId(grantId) {
            for (const [id, payload] of payloads) if (payload.grantId === grantId) payloads.delete(id);
        },
    };
}

/** Creates a provider with one client. Its sign-in page asserts whatever identity is typed into it. */
export function createOpenIdProvider(issuer: string, client: ClientMetadata): Provider {
    const claimsBySubject = new Map<string, AccountClaims>();
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const provider = new Provider(issuer, {
        adapter: createMemoryAdapter,
        clients: [client],
        claims: { email: ['email', 'email_verified'], profile: ['name'] },
        cookies: { keys: [randomUUID()] },
        features: { devInteractions: { enabled: false } },
        findAccount: (_context, subject) => ({
            accountId: subject,
            claims: () => claimsBySubject.get(subject) ?? { sub: subject },
        }),
        interactions: { url: (_context, { uid }) => SIGN_IN_PATH + uid },
        jwks: { keys: [privateKey.export({ format: 'jwk' })] },
        pkce: { required: () => true },
        ttl: Object.fromEntries(
            ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((model) => [model, LIFETIME_SECONDS]),
        ),
    });

    async function resolveInteraction(form: URLSearchParams): Promise<InteractionResults> {
        if (form.has('isCancelled')) return { error: 'access_denied' };
        const email = form.get('email') ?? '';
        const subject = form.get('subject') || email.toLowerCase();
        claimsBySubject.set(subject, {
            sub: subject,
            email,
            email_verified: form.has('isVerified'),
            name: form.get('name'),
        });
        const grant = new provider.Grant({ accountId: subject, clientId: client.client_id });
        grant.addOIDCScope('openid email profile');
        return { login: { accountId: subject }, consent: { grantId: await grant.save() } };
    }

    provider.use(async (context, next) => {
        if (!context.path.startsWith(SIGN_IN_PATH)) return next();
        if (context.method === 'POST') {
            const result = await resolveInteraction(new URLSearchParams(await readText(context.req)));
            context.status = 303;
            context.redirect(await provider.interactionResult(context.req, context.res, result));
        } else {
            context.body = SIGN_IN_PAGE;
        }
    });
    return provider;
}
