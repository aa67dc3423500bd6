import type { User } from '@water/core';
import { useState } from 'react';
import { useAppSelector } from '@/hooks/state/useStore';

/** The signed-in user. A screen that is on its way out after a sign-out keeps the one it had. */
export function useUser(): User {
  const user = useAppSelector((state) => state.session.user);
  const [first] = useState(user);
  const known = user ?? first;
  if (!known) throw new Error('useUser is for screens behind sign-in');
  return known;
}
