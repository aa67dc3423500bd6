import { api } from '@water/core';
import { eq } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { found, invalidInput } from '../../platform/refusal';
import { addressRoutes } from './addresses';
import { rememberName } from './past';
import { users } from './tables';
import { lockUser } from './users';

export const accounts: Feature = {
  routes: [
    route(api.getMe, async ({ db, user }) => {
      const [me] = await db.select().from(users).where(eq(users.id, user.id));
      return found(me, 'user');
    }),

    route(api.updateMe, ({ transact, user, body }) =>
      transact(async (tx) => {
        const before = await lockUser(tx, user.id);
        if (body.phone && body.phone !== before.phone)
          throw invalidInput('phone', 'is changed with POST /me/phone');
        const renamed = body.name !== undefined && body.name !== before.name;
        if (renamed) await rememberName(tx, before);
        const rows = await tx.db
          .update(users)
          .set({ ...body, namedAt: renamed ? tx.now : before.namedAt })
          .where(eq(users.id, user.id))
          .returning();
        return only(rows);
      }),
    ),

    ...addressRoutes,
  ],
};
