import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Measures `app`, and returns a second app that serves `/metrics`, for a port that the public cannot reach. */
export function measure(app: FastifyInstance): FastifyInstance {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer, by route',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  register.registerMetric(
    new Gauge({
      name: 'open_sockets',
      help: 'WebSockets open on this process',
      registers: [],
      collect() {
        this.set(app.websocketServer.clients.size);
      },
    }),
  );
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requests.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const metrics = Fastify();
  metrics.get('/metrics', async (_, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  app.addHook('onClose', () => metrics.close());
  return metrics;
}
