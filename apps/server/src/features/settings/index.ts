import { adminApi } from '@water/core/admin';
import { only } from '../../platform/database/rows';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { readSettings } from './settings';
import { settings as settingsTable } from './tables';

export const settings: Feature = {
  routes: [
    route(adminApi.getSettings, ({ db }) => readSettings(db)),

    route(adminApi.updateSettings, ({ transact, body }) =>
      transact(async ({ db }) =>
        only(
          await db
            .update(settingsTable)
            .set({ ...body, id: true })
            .returning(),
        ),
      ),
    ),
  ],
};
