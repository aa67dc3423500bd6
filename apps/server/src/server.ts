import type { FastifyInstance } from 'fastify';
import { features } from './features';
import { recordAdminAction } from './features/audit/record';
import { createAuthenticator } from './features/auth/sessions';
import { JournalKeeper } from './features/restore/keeper';
import { claimDatabase } from './features/settings/prepare-database';
import { Bus } from './platform/bus';
import type { Clock } from './platform/clock';
import type { Config } from './platform/config';
import type { Database } from './platform/database/database';
import { Turns } from './platform/database/turns';
import { createHttpApp } from './platform/http/app';
import { mountRoute } from './platform/http/mount';
import { describeApi } from './platform/http/openapi';
import type { Route } from './platform/http/route';
import { Transfers } from './platform/http/transfers';
import { serveWebBuilds } from './platform/http/web';
import { Keyring } from './platform/keys';
import type { Logger } from './platform/log';
import { type Services, transactOn } from './platform/services';
import type { SmsGateway } from './platform/sms-gateway';
import { mountSocket } from './platform/sockets/endpoint';
import { SocketHub } from './platform/sockets/hub';
import { Sweep } from './platform/sweep';

/** What differs between the demo, the stand-in and a real server. */
export interface ServerParts {
  config: Config;
  database: Database;
  clock: Clock;
  sms: SmsGateway;
  log: Logger;
  extraRoutes?(sweep: Sweep): Route[];
}

export interface Server {
  /** Closing it also stops the timed work and closes the database. */
  app: FastifyInstance;
  services: Services;
  sweep: Sweep;
}

/** Builds the whole server without listening. Timed work starts when it listens. */
export async function buildServer({
  config,
  database,
  clock,
  sms,
  log,
  extraRoutes,
}: ServerParts): Promise<Server> {
  const keys = new Keyring(config.secrets);
  await claimDatabase(database, config.mode, keys);
  const transact = transactOn(database, clock, keys);
  const services: Services = {
    config,
    clock,
    keys,
    db: database.db,
    transact,
    turns: new Turns(),
    bus: new Bus(log),
    sockets: new SocketHub(),
    sms,
    log,
    jobs: features.flatMap(({ jobs = [] }) => jobs),
  };
  await database.listen(services.bus);
  const journal = await JournalKeeper.open(services).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  if (journal) services.transact = journal.copyingAfter(transact);
  for (const feature of features) await feature.start?.(services);

  const sweep = new Sweep(services);
  const routes = [
    ...features.flatMap(({ routes = [] }) => routes),
    ...(extraRoutes?.(sweep) ?? []),
  ];
  const authenticator = createAuthenticator(services);

  const app = await createHttpApp(services);
  await mountSocket(
    app,
    features.flatMap(({ frames = [] }) => frames),
    services,
    authenticator,
  );
  const guards = { authenticator, audit: recordAdminAction, transfers: new Transfers() };
  for (const route of routes) mountRoute(app, route, services, guards);
  let description: object | undefined;
  app.get(
    '/openapi.json',
    async () => (description ??= describeApi(routes.map(({ endpoint }) => endpoint))),
  );
  for (const { pages } of features) if (pages) await app.register((site) => pages(site, services));
  await serveWebBuilds(app);

  app.addHook('onListen', async () => sweep.start());
  app.addHook('onClose', async () => {
    await sweep.stop();
    await journal?.close();
    await database.close();
  });
  return { app, services, sweep };
}
