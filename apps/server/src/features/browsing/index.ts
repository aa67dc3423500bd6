import { browsingEndpoints as api } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { upgradeListings } from '../catalogue/listing';
import { readSupplierPage } from './page';
import { searchSuppliers } from './search';

export const browsing: Feature = {
  routes: [
    route(api.searchSuppliers, searchSuppliers),
    route(api.getSupplier, (call) => readSupplierPage(call, call.params.id, call.user.id)),
  ],
  start: upgradeListings,
};
