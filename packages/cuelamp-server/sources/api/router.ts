import type { Readable } from 'node:stream';
import {
    createForbiddenRefusal,
    createInvalidInputRefusal,
    HEADERS,
    idSchema,
    parseInput,
    type Endpoint,
    type RouteDefinition,
    type WorkspaceEndpoint,
    type WorkspaceRoute,
} from '@cuelamp/core';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { loadIdentity, loadWorkspaceAccess, type Identity, type WorkspaceAccess } from '../domains/auth/accessLoad';
import { readCredential } from './credentials';
import { buildRouteSchema } from './routeSchema';

export const WORKSPACE_PREFIX = '/v1/workspaces/:workspaceId/';

interface HttpExchange {
    request: FastifyRequest;
    reply: FastifyReply;
}

type Handler<Input extends z.ZodObject, Result, Extra = unknown> = (
    input: z.output<Input>,
    exchange: HttpExchange & Extra,
) => Promise<Result> | Result;

interface Download {
    fileName: string;
    contentType: string;
    body: string | Buffer | Readable;
}

interface RouteOptions {
    /** Defaults to "/v1/". */
    prefix?: string;
    output?: z.ZodType;
    /** Merged into the route's OpenAPI description. */
    schema?: FastifySchema;
}

const workspaceParamsSchema = z.object({ workspaceId: idSchema });

export function readWorkspaceId(request: FastifyRequest): string {
    return parseInput(workspaceParamsSchema, request.params).workspaceId;
}

/** Merges the path parameters with the query string of a GET or the body of any other method. */
export function readRawInput({ method, query, body, params }: FastifyRequest): object {
    const fields = (method === 'GET' ? query : body) ?? {};
    if (typeof fields !== 'object' || Array.isArray(fields)) {
        throw createInvalidInputRefusal('Send a JSON object, with Content-Type: application/json.');
    }
    return Object.assign({}, fields, params);
}

/** Registers routes from core's definitions. Checks run in this order: token, membership, permission, input. */
export function createRouter(app: FastifyInstance, { database, services, settings }: ServerContext) {
    /** Adds a route without checks. Prefer the methods below. */
    function addRoute(
        route: RouteDefinition,
        { prefix = '/v1/', output, schema }: RouteOptions,
        handle: (exchange: HttpExchange) => Promise<unknown>,
    ): void {
        const url = prefix + route.path;
        app.route({
            method: route.method,
            url,
            // Only reads have responses that are worth compressing.
            ...(route.method !== 'GET' && { compress: false }),
            schema: { ...buildRouteSchema(route, url, output), ...schema },
            handler: (request, reply) => handle({ request, reply }),
        });
    }

    async function authorizeMember(route: WorkspaceRoute, { request, reply }: HttpExchange): Promise<WorkspaceAccess> {
        const credential = readCredential(request.headers, settings.PUBLIC_URL);
        const access = await loadWorkspaceAccess(
            database,
            credential,
            readWorkspaceId(request),
            services.clock.getNow(),
        );
        if (!route.isAllowed(access.readContext.actor)) throw createForbiddenRefusal();
        reply.header(HEADERS.workspaceRevision, access.revision);
        return access;
    }

    return {
        addRoute,

        addPublicEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
            endpoint: Endpoint<Input, Output>,
            handle: Handler<Input, z.output<Output>>,
        ): void {
            addRoute(endpoint, { output: endpoint.output, schema: { security: [] } }, async (exchange) =>
                handle(parseInput(endpoint.input, readRawInput(exchange.request)), exchange),
            );
        },

        addUserEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
            endpoint: Endpoint<Input, Output>,
            handle: Handler<Input, z.output<Output>, { identity: Identity }>,
        ): void {
            addRoute(endpoint, { output: endpoint.output }, async (exchange) => {
                const credential = readCredential(exchange.request.headers, settings.PUBLIC_URL);
                const identity = await loadIdentity(database, credential, services.clock.getNow());
                return handle(parseInput(endpoint.input, readRawInput(exchange.request)), { ...exchange, identity });
            });
        },

        addWorkspaceEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
            endpoint: WorkspaceEndpoint<Input, Output>,
            handle: Handler<Input, z.output<Output>, WorkspaceAccess>,
            schema?: FastifySchema,
        ): void {
            addRoute(endpoint, { prefix: WORKSPACE_PREFIX, output: endpoint.output, schema }, async (exchange) => {
                const access = await authorizeMember(endpoint, exchange);
                return handle(parseInput(endpoint.input, readRawInput(exchange.request)), { ...exchange, ...access });
            });
        },

        addDownload<Input extends z.ZodObject>(
            route: WorkspaceRoute<Input>,
            handle: Handler<Input, Download, WorkspaceAccess>,
        ): void {
            addRoute(route, { prefix: WORKSPACE_PREFIX }, async (exchange) => {
                const access = await authorizeMember(route, exchange);
                const download = await handle(parseInput(route.input, readRawInput(exchange.request)), {
                    ...exchange,
                    ...access,
                });
                exchange.reply
                    .type(download.contentType)
                    .header('content-disposition', contentDisposition(download.fileName));
                return download.body;
            });
        },
    };
}

export type Router = ReturnType<typeof createRouter>;
