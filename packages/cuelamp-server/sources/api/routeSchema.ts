import { errorBodySchema, idSchema, listPathParameters, type RouteDefinition } from '@cuelamp/core';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

/** Splits a route's single input schema into the parts that the OpenAPI document describes. */
export function buildRouteSchema(route: RouteDefinition, url: string, output: z.ZodType | undefined): FastifySchema {
    const pathParameters = listPathParameters(url);
    const fields = Object.entries(route.input.shape).filter(([name]) => !pathParameters.includes(name));
    const inputLocation = route.method === 'GET' ? 'querystring' : 'body';
    return {
        summary: route.title,
        tags: route.path.split('/', 1),
        params: z.object(Object.fromEntries(pathParameters.map((name) => [name, route.input.shape[name] ?? idSchema]))),
        ...(fields.length > 0 && { [inputLocation]: z.object(Object.fromEntries(fields)) }),
        response: { ...(output && { 200: output }), '4xx': errorBodySchema },
    };
}
