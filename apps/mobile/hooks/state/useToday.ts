import { indianDay, MINUTE } from '@water/core';
import { useNow } from './useNow';

/** The day in India, by the server's clock. */
export function useToday(): string {
  return indianDay(new Date(useNow(MINUTE)));
}
