import { createNotFoundRefusal } from '@cuelamp/core';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a content hash in the name of every file under these directories. */
const HASHED_FILE_PATH = /[\\/](_expo|assets)[\\/]/;
const NON_SCREEN_URL = /^\/(v1|_expo|assets)\//;

/** Serves the exported browser app. Every other GET gets index.html, so that a screen's address survives a reload. */
export async function serveWebApp(
    app: FastifyInstance,
    { directory, publicUrl }: { directory?: string; publicUrl: string },
): Promise<void> {
    await app.register(fastifyHelmet, {
        contentSecurityPolicy: {
            directives: {
                connectSrc: ["'self'", 'blob:', 'data:', publicUrl.replace(/^http/, 'ws')],
                imgSrc: ["'self'", 'blob:', 'data:'],
                upgradeInsecureRequests: null,
            },
        },
        referrerPolicy: { policy: 'same-origin' },
    });
    if (directory) {
        await app.register(fastifyStatic, {
            root: directory,
            wildcard: false,
            preCompressed: true,
            cacheControl: false,
            setHeaders(response, filePath) {
                const isHashed = HASHED_FILE_PATH.test(filePath.slice(directory.length - 1));
                response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
                response.setHeader('vary', 'accept-encoding');
            },
        });
    }
    app.setNotFoundHandler(async (request, reply) => {
        if (!directory || request.method !== 'GET' || NON_SCREEN_URL.test(request.url))
            throw createNotFoundRefusal('address');
        return reply.sendFile('index.html');
    });
}
