import type { FastifyReply } from 'fastify';

/** The failures that the stand-in can answer a request with. */
export const BANK_FAULTS = {
    unpaid: (reply) => reply.status(402).send({ errors: ['Payment required'], accounts: [] }),
    revoked: (reply) => reply.status(403).send({ errors: ['Forbidden'], accounts: [] }),
    rateLimited: (reply) => reply.status(429).send({ errors: ['Too many requests.'] }),
    serverError: (reply) => reply.status(500).send('Internal Server Error'),
    invalidBody: (reply) => reply.type('text/html').send('<h1>Down for maintenance</h1>'),
    truncatedBody: (reply) => reply.type('application/json').send('{"errors":[],"accounts":[{"org":'),
    connectionReset: (reply) => void reply.hijack().raw.destroy(),
    hang: (reply) => void reply.hijack(),
    hangInBody: (reply) => void reply.hijack().raw.writeHead(200).write('{"errors":[],'),
} satisfies Record<string, (reply: FastifyReply) => unknown>;

export type BankFault = keyof typeof BANK_FAULTS;
