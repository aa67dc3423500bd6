import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { readBacklogs } from './backlog';
import { droppedLogLines } from './log-output';
import type { Services } from './services';

/** Measures `app`, and returns a second app that serves `/metrics`, for a port that the public cannot reach. */
export function measure(app: FastifyInstance, services: Services): FastifyInstance {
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
  register.registerMetric(
    new Counter({
      name: 'log_lines_dropped_total',
      help: 'Lines lost to a full disk or a stalled reader',
      registers: [],
      collect() {
        this.reset();
        this.inc(droppedLogLines());
      },
    }),
  );
  // Prometheus keeps the label `job` for itself.
  const jobGauge = (name: string, help: string): Gauge =>
    new Gauge({ name, help, labelNames: ['work'], registers: [register] });
  const lag = jobGauge('timed_work_lag_seconds', 'How long the oldest due row has waited');
  const failing = jobGauge('timed_work_failing_rows', 'Due rows whose last try failed');
  async function measureBacklogs(): Promise<void> {
    // While the database is away these two are left out, and the others are still wanted.
    const backlogs = await readBacklogs(services).catch(() => []);
    for (const gauge of [lag, failing]) gauge.reset();
    for (const { job, lagSeconds, failingRows } of backlogs) {
      lag.set({ work: job }, lagSeconds);
      failing.set({ work: job }, failingRows);
    }
  }
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requests.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const metrics = Fastify();
  metrics.get('/metrics', async (_, reply) => {
    await measureBacklogs();
    return reply.type(register.contentType).send(await register.metrics());
  });
  app.addHook('onClose', () => metrics.close());
  return metrics;
}
