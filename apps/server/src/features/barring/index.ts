import type { Feature } from '../../platform/feature';
import { blockRoutes } from './blocks';
import { suspensionRoutes } from './suspensions';

export const barring: Feature = { routes: [...blockRoutes, ...suspensionRoutes] };
