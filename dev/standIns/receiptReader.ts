import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json as readJson } from 'node:stream/consumers';
import { toInstant, toLocalDate } from '@cuelamp/core';
import { z } from 'zod';
import type { StandInOptions } from './options';

const READER_KEY = 'local-reader-key';
const READER_MODEL = 'local-reader-model';
const JPEG_DATA_URL_PREFIX = 'data:image/jpeg;base64,';

/** Strict like the strictest real servers: a token limit or a part other than text and images gets a 400. */
const requestSchema = z.strictObject({
    model: z.literal(READER_MODEL),
    messages: z.array(
        z.object({
            role: z.string(),
            content: z.array(
                z.discriminatedUnion('type', [
                    z.object({ type: z.literal('text'), text: z.string() }),
                    z.object({
                        type: z.literal('image_url'),
                        image_url: z.object({ url: z.string().startsWith(JPEG_DATA_URL_PREFIX) }),
                    }),
                ]),
            ),
        }),
    ),
    response_format: z.object({
        type: z.literal('json_schema'),
        json_schema: z.object({ name: z.string(), strict: z.boolean(), schema: z.looseObject({}) }),
    }),
});

export interface ReaderRequest {
    prompt: string;
    images: Buffer[];
    schema: object;
    receivedAtMs: number;
}

export type ReaderReply =
    | { kind: 'details'; details: Record<string, unknown> }
    | { kind: 'message'; content?: string; refusal?: string; finishReason?: string }
    | { kind: 'response'; status: number; headers?: Record<string, string>; body?: string }
    /** Sends nothing until `released` resolves, or ever if it is absent. Then it sends the default details. */
    | { kind: 'hang'; released?: Promise<unknown> }
    /** Closes the connection in the middle of the body. */
    | { kind: 'disconnect' };

/** The stand-in does not look at the images. Unless a reply is queued, every document is this purchase. */
function buildDefaultDetails() {
    const date = toLocalDate(toInstant(Date.now()), 'America/New_York');
    return { vendor: 'Cable Barn', date, total: '42.10', tax: '3.43', currency: 'USD', category: 'Supplies' };
}

async function sendReply(response: ServerResponse, reply: ReaderReply): Promise<void> {
    switch (reply.kind) {
        case 'details':
            return sendReply(response, {
                kind: 'message',
                content: JSON.stringify({ ...buildDefaultDetails(), ...reply.details }),
            });
        case 'message': {
            const { content = null, refusal = null, finishReason = 'stop' } = reply;
            const choice = { index: 0, finish_reason: finishReason, message: { role: 'assistant', content, refusal } };
            const body = JSON.stringify({ object: 'chat.completion', model: READER_MODEL, choices: [choice] });
            return sendReply(response, { kind: 'response', status: 200, body });
        }
        case 'response':
            response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers }).end(reply.body);
            return;
        case 'hang':
            return reply.released?.then(() => sendReply(response, { kind: 'details', details: {} }));
        case 'disconnect':
            response.writeHead(200).write('{"choices":[', () => response.destroy());
    }
}

function toReaderRequest(body: z.infer<typeof requestSchema>): ReaderRequest {
    const parts = body.messages.flatMap(({ content }) => content);
    const dataUrls = parts.flatMap((part) => (part.type === 'image_url' ? part.image_url.url : []));
    return {
        prompt: parts.flatMap((part) => (part.type === 'text' ? part.text : [])).join('\n'),
        images: dataUrls.map((url) => Buffer.from(url.slice(JPEG_DATA_URL_PREFIX.length), 'base64')),
        schema: body.response_format.json_schema.schema,
        receivedAtMs: Date.now(),
    };
}

/** A chat completions server. It records each valid request and answers with the queued replies, in order. */
export async function startReceiptReader({ port }: Pick<StandInOptions, 'port'>) {
    const requests: ReaderRequest[] = [];
    const queuedReplies: ReaderReply[] = [];

    async function selectReply(request: IncomingMessage): Promise<ReaderReply> {
        if (request.method !== 'POST' || request.url !== '/v1/chat/completions')
            return { kind: 'response', status: 404 };
        if (request.headers.authorization !== `Bearer ${READER_KEY}`) return { kind: 'response', status: 401 };
        const body = requestSchema.safeParse(await readJson(request).catch(() => undefined));
        if (!body.success) return { kind: 'response', status: 400 };
        requests.push(toReaderRequest(body.data));
        return queuedReplies.shift() ?? { kind: 'details', details: {} };
    }

    const server = createServer(async (request, response) => sendReply(response, await selectReply(request)));
    await once(server.listen(port, '127.0.0.1'), 'listening');

    return {
        environment: {
            READER_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
            READER_KEY,
            READER_MODEL,
            READER_NAME: 'Local Reader',
        },
        requests,
        queueReplies: (...replies: ReaderReply[]) => void queuedReplies.push(...replies),
        /** Forgets the recorded requests and the queued replies. */
        resetState(): void {
            requests.length = 0;
            queuedReplies.length = 0;
        },
        async stop(): Promise<void> {
            const closed = once(server.close(), 'close');
            server.closeAllConnections();
            await closed;
        },
    };
}
