import type { Feature } from '../../platform/feature';
import { recordRoutes } from './record-routes';

export const orderViews: Feature = { routes: recordRoutes };
