import { api } from '@water/core';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { addressRoutes } from './addresses';
import { users } from './tables';

export const accounts: Feature = {
  routes: [
    route(api.getMe, async ({ db, user }) => {
      const [me] = await db.select().from(users).where(eq(users.id, user.id));
      return found(me, 'user');
    }),

    route(api.updateMe, async ({ db, user, body }) => {
      // Naming the id keeps the statement valid when the body changes nothing.
      const [me] = await db
        .update(users)
        .set({ ...body, id: user.id })
        .where(eq(users.id, user.id))
        .returning();
      return found(me, 'user');
    }),

    ...addressRoutes,
  ],
};
