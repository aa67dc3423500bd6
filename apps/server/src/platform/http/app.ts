import { limits, MINUTE, SECOND } from '@water/core';
import Fastify, {
  errorCodes,
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
} from 'fastify';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { answerError } from './errors';
import { limitRequests } from './request-limit';
import { addSecurityHeaders } from './security-headers';

function acceptBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients label a POST as JSON or a form even when an action such as accept has nothing to send.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) =>
    done(bytes.length > 0 ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null, undefined),
  );
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text: string, done) =>
      text ? parseJson(request, text, done) : done(null, undefined),
  );
  app.addContentTypeParser(/^image\//, { parseAs: 'buffer' }, (_, photo, done) =>
    done(null, photo),
  );
}

/** Closing would otherwise wait out the keep-alive of each connection that had a request in hand. */
function closePromptly(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const closer = setInterval(() => app.server.closeIdleConnections(), SECOND / 10).unref();
    app.server.once('close', () => clearInterval(closer));
  });
}

/** Fastify with what every route shares: limits, headers, logging and the shape of errors. */
export async function createHttpApp({ config, log }: Services): Promise<FastifyInstance> {
  const app = Fastify({
    ...(config.tls && ({ https: config.tls } as object)),
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own lines hold the address and query string.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: limits.jsonBodyBytes,
    requestTimeout: 2 * MINUTE,
    frameworkErrors: answerError,
  });
  app.decorateRequest('user', undefined);
  acceptBodies(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'No such route');
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, user } = request;
    log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        userId: user?.id,
      },
      'request',
    );
    done();
  });
  closePromptly(app);
  addSecurityHeaders(app, config);
  if (config.rateLimits.requestsPerMinute)
    await limitRequests(app, config.rateLimits.requestsPerMinute);
  return app;
}
