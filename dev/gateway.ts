import fastifyHttpProxy from '@fastify/http-proxy';
import { fastify, type FastifyInstance } from 'fastify';
import type { ReceivedMail } from './standIns/mailInbox';
import { renderInboxPage } from './standIns/mailInboxPage';

export const INBOX_PATH = '/dev/inbox';

interface GatewayUrls {
    publicUrl: string;
    apiUrl: string;
    metroUrl: string;
}

/** Puts the API, the bundler and the inbox page on one origin, as the sign-in cookie requires. */
export function createGateway(
    { publicUrl, apiUrl, metroUrl }: GatewayUrls,
    mailMessages: ReceivedMail[],
): FastifyInstance {
    const gateway = fastify();
    gateway.addHook('onRequest', async ({ headers, url }, reply) => {
        const isPageOnOtherHost = headers['sec-fetch-dest'] === 'document' && headers.host !== new URL(publicUrl).host;
        if (isPageOnOtherHost) await reply.redirect(publicUrl + url);
    });
    gateway.get(INBOX_PATH, (_request, reply) => reply.type('text/html').send(renderInboxPage(mailMessages)));
    for (const prefix of ['/v1', '/health'])
        gateway.register(fastifyHttpProxy, { prefix, rewritePrefix: prefix, upstream: apiUrl, websocket: true });
    gateway.register(fastifyHttpProxy, { upstream: metroUrl, websocket: true });
    return gateway;
}
