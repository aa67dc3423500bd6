import { SECOND, type Point } from '@water/core';
import { useRef } from 'react';
import { positionNow } from '@/services/location/sharing';

/** A position asked for earlier may be from down the road. */
const STAYS_TRUE = 20 * SECOND;
/** The code waits no longer for its position, and goes with none. */
const PATIENCE = SECOND;

/** Finds where a code is typed, while it is typed. */
export function useTypingPlace(): { look: () => void; take: () => Promise<Point | null> } {
  const asked = useRef<{ at: number; found: Promise<Point | null> }>(undefined);
  const look = (): Promise<Point | null> => {
    if (!asked.current || Date.now() - asked.current.at > STAYS_TRUE)
      asked.current = { at: Date.now(), found: positionNow() };
    return asked.current.found;
  };
  const take = (): Promise<Point | null> => {
    const found = look();
    asked.current = undefined;
    return Promise.race([
      found,
      new Promise<null>((resolve) => setTimeout(resolve, PATIENCE, null)),
    ]);
  };
  return { look: () => void look(), take };
}
