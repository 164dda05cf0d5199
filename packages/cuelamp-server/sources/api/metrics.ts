import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Measures `app` and returns a separate server that answers `GET /metrics`, so that metrics stay off the public port. */
export function createMetricsServer(app: FastifyInstance, countSockets: () => number): FastifyInstance {
    const registry = new Registry();
    collectDefaultMetrics({ register: registry });
    const socketCount = new Gauge({
        name: 'cuelamp_open_sockets',
        help: 'Open live connections',
        registers: [registry],
    });
    const requestDuration = new Histogram({
        name: 'cuelamp_request_duration_seconds',
        help: 'HTTP request duration',
        labelNames: ['method', 'route', 'status'],
        registers: [registry],
    });
    app.addHook('onResponse', async (request, reply) => {
        const labels = {
            method: request.method,
            route: request.routeOptions.url ?? 'unmatched',
            status: reply.statusCode,
        };
        requestDuration.observe(labels, reply.elapsedTime / 1000);
    });

    return fastify().get('/metrics', async (_request, reply) => {
        socketCount.set(countSockets());
        return reply.type(registry.contentType).send(await registry.metrics());
    });
}
