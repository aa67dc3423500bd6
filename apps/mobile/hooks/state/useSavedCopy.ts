import { useEffect, useMemo } from 'react';
import type { z } from 'zod';
import { copySaved } from '@/store/slices/saved';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * `fresh` when there is one, which is then saved on the device; otherwise the copy saved last.
 * `fresh` must keep its identity between renders, as a query's data does.
 */
export function useSavedCopy<T>(
  name: string,
  schema: z.ZodType<T>,
  fresh: T | undefined,
): T | undefined {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => (fresh === undefined ? state.saved[name] : undefined));
  useEffect(() => {
    if (fresh !== undefined) dispatch(copySaved({ name, value: fresh }));
  }, [dispatch, name, fresh]);
  return useMemo(() => fresh ?? schema.safeParse(stored).data, [fresh, schema, stored]);
}
