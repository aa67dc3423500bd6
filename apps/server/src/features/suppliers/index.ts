import { browsingEndpoints as api } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { readSupplierPage } from './page';
import { searchSuppliers } from './search';
import { trackRecordJob } from './track-record';

export const suppliers: Feature = {
  routes: [
    route(api.searchSuppliers, searchSuppliers),
    route(api.getSupplier, (call) => readSupplierPage(call, call.params.id)),
  ],
  jobs: [trackRecordJob],
};
