import { skipToken } from '@reduxjs/toolkit/query';
import {
  distanceKm,
  field,
  MINUTE,
  supplierCardSchema,
  type ProductKind,
  type SupplierCard,
  type SupplierSort,
} from '@water/core';
import { useFocusEffect } from 'expo-router';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { z } from 'zod';
import { useSearchSuppliersInfiniteQuery, type SearchQuery } from '@/store/api/suppliers';
import { isOutage } from '@/utils/failures';
import { SAME_AREA_KM, type Doorstep } from '@/hooks/addresses/useDoorstep';
import { useOnline } from '@/hooks/live/useOnline';
import { useSavedCopy } from '@/hooks/state/useSavedCopy';

export interface Filters {
  kind?: ProductKind;
  openNow?: true;
  sort: SupplierSort;
}

const doorSchema = field.point.extend({
  floor: field.floor,
  hasLift: z.boolean(),
  pincode: z.string().optional(),
});
export const savedResultsSchema = doorSchema.extend({
  at: z.number(),
  items: z.array(supplierCardSchema),
});
export type SavedResults = z.output<typeof savedResultsSchema>;

export interface SupplierSearch {
  query: SearchQuery;
  /** Whether text or a filter narrows the list. */
  narrowed: boolean;
  served: boolean;
  /** The answer to this very search, or offline the one saved on the device. Never another's. */
  cards: SupplierCard[] | undefined;
  /** Set when `cards` come from the device. */
  saved: SavedResults | undefined;
}

export function useSupplierSearch(
  doorstep: Doorstep | undefined,
  q: string,
  filters: Filters,
): SupplierSearch {
  const door = useMemo(() => doorstep && doorSchema.parse(doorstep), [doorstep]);
  const query = useSearchSuppliersInfiniteQuery(
    door ? { ...door, ...filters, q: q || undefined } : skipToken,
  );
  const { currentData, error, fulfilledTimeStamp: at = 0 } = query;
  const narrowed = Boolean(q || filters.kind || filters.openNow);
  const plain = !narrowed && filters.sort === 'distance';
  const firstPage = currentData?.pages[0];

  const fresh = useMemo(
    () => (firstPage && door && plain ? { ...door, at, items: firstPage.items } : undefined),
    [plain, firstPage, door, at],
  );
  const copyName = doorstep?.address ? 'suppliersAtAddress' : 'suppliersElsewhere';
  const copy = useSavedCopy(copyName, savedResultsSchema, fresh);
  const cutOff = !useOnline() || (error !== undefined && isOutage(error));
  const copyFits = plain && copy && doorstep && distanceKm(copy, doorstep) < SAME_AREA_KM;
  const saved = !currentData && cutOff && copyFits && copy.items.length > 0 ? copy : undefined;

  const cards = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);

  // The tab stays mounted, so shops would open and close unseen behind other screens.
  useFocusEffect(
    useLatestCallback(() => {
      if (error || (firstPage && Date.now() - at > MINUTE)) void query.refetch();
    }),
  );

  const served = firstPage?.served ?? true;
  return { query, narrowed, served, saved, cards: saved?.items ?? cards };
}
