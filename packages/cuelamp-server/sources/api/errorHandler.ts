import { createInvalidInputRefusal, Refusal, toErrorBody } from '@cuelamp/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function toClientRefusal(error: FastifyError | Refusal): Refusal | undefined {
    if (error instanceof Refusal) return error;
    if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
        return new Refusal('too_large', 'A request can be at most 1 MB.', { status: 413 });
    if (error.statusCode === 413) return new Refusal('too_large', error.message, { status: 413 });
    if (error.statusCode && error.statusCode < 500) return createInvalidInputRefusal(error.message);
    return undefined;
}

export function handleError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
    const refusal = toClientRefusal(error);
    if (refusal) {
        reply.status(refusal.status).send(toErrorBody(refusal));
        return;
    }
    // The route pattern is logged instead of the URL, whose query string can hold a code.
    request.log.error({ err: error, method: request.method, route: request.routeOptions.url }, 'Request failed');
    reply.status(500).send({ code: 'internal_error', message: 'Something went wrong on the server. Try again.' });
}
