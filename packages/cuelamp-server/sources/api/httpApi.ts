import { HEADERS, LIMITS, serverInfoEndpoint } from '@cuelamp/core';
import fastifyCompress from '@fastify/compress';
import { fastifyCookie } from '@fastify/cookie';
import fastifyMultipart from '@fastify/multipart';
import fastifySwagger from '@fastify/swagger';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { DOMAINS } from '../domains/domains';
import type { Settings } from '../settings';
import { registerCatalogRoutes } from './catalogRoutes';
import { handleError } from './errorHandler';
import { createRouter } from './router';
import { serveWebApp } from './webApp';

const REQUEST_TIMEOUT_MS = 5 * 60_000;
const COMPRESSION_THRESHOLD_BYTES = 4096;

export function createHttpServer(settings: Settings, logger: FastifyBaseLogger): FastifyInstance {
    return fastify({
        loggerInstance: logger,
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: LIMITS.jsonBodyBytes,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: settings.TRUSTED_PROXIES,
        exposeHeadRoutes: false,
        frameworkErrors: handleError,
    });
}

/** Many HTTP clients send a JSON content type with every request, including a DELETE that has no body. */
function acceptEmptyJsonBodies(app: FastifyInstance): void {
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
        parseJson(request, body || '{}', done),
    );
}

async function registerPlugins(app: FastifyInstance): Promise<void> {
    await app.register(fastifyCookie, { hook: false });
    await app.register(fastifyMultipart);
    await app.register(fastifyCompress, {
        encodings: ['gzip'],
        threshold: COMPRESSION_THRESHOLD_BYTES,
        globalDecompression: false,
    });
    await app.register(fastifySwagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Cuelamp', version: '1' },
            components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
            security: [{ bearer: [] }],
        },
        transform: jsonSchemaTransform,
    });
}

export async function registerHttpApi(
    app: FastifyInstance,
    context: ServerContext,
    webAppDirectory: string | undefined,
): Promise<void> {
    const { settings, services, database } = context;
    // Route schemas only feed the OpenAPI document. The router parses input itself, after authentication.
    app.setValidatorCompiler(() => () => true);
    app.setSerializerCompiler(() => JSON.stringify);
    app.setErrorHandler(handleError);
    app.addHook('onRequest', (_request, reply, done) => {
        reply.raw
            .setHeader(HEADERS.serverTime, services.clock.getNow())
            .setHeader('cache-control', 'no-store')
            .setHeader('x-content-type-options', 'nosniff');
        done();
    });
    acceptEmptyJsonBodies(app);
    await registerPlugins(app);

    app.get('/health', { schema: { hide: true } }, async (_request, reply) => {
        const isHealthy = await sql`select 1`.execute(database).then(Boolean, () => false);
        return reply.status(isHealthy ? 200 : 503).send({ status: isHealthy ? 'ok' : 'database_unreachable' });
    });
    app.get('/v1/openapi.json', { schema: { hide: true } }, async () => app.swagger());

    const router = createRouter(app, context);
    router.addPublicEndpoint(serverInfoEndpoint, () => ({
        hasSingleSignOn: settings.singleSignOn !== undefined,
        hasBank: settings.bank !== undefined,
        receiptReaderName: settings.reader?.READER_NAME ?? null,
    }));
    registerCatalogRoutes(router, context);
    for (const domain of DOMAINS) domain.registerRoutes?.(router, context);
    await app.register(serveWebApp, { directory: webAppDirectory, publicUrl: settings.PUBLIC_URL });
}
