import type { FastifyInstance } from 'fastify';
import type { Route } from './http/route';
import type { Services } from './services';
import type { FrameHandler } from './sockets/frames';
import type { Job } from './sweep';

export interface Feature {
  routes?: Route[];
  /** Adds HTML pages, in a Fastify scope of their own. */
  pages?(site: FastifyInstance, services: Services): Promise<void>;
  frames?: FrameHandler[];
  jobs?: Job[];
  /** Runs before the first request: the place to load what is kept in memory and to subscribe. */
  start?(services: Services): Promise<void> | void;
}
