import { adminApi } from '@water/core/admin';
import { only } from '../../platform/database/rows';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { changesOf } from '../../platform/repeats';
import { readSettings } from './settings';
import { settings as settingsTable } from './tables';

export const settings: Feature = {
  routes: [
    route(adminApi.getSettings, ({ db }) => readSettings(db)),

    route(adminApi.updateSettings, ({ transact, body }) =>
      transact(async (tx) => {
        const current = only(await tx.db.select().from(settingsTable).for('no key update'));
        const changes = changesOf(tx, current, body);
        if (changes) await tx.db.update(settingsTable).set(changes);
        return { ...current, ...changes };
      }),
    ),
  ],
};
