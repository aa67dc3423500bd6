import { SECOND } from '@water/core';
import type { ReactElement } from 'react';
import { lazyPart, useLazyPart } from '@/hooks/screen/useLazyPart';
import type { SheetProps } from './SlidingSheet';

/** Late enough to let the first screen load, soon enough to be there when the network goes. */
const FETCH_AFTER = 3 * SECOND;

const slidingSheet = lazyPart(() => import('./SlidingSheet'));
setTimeout(slidingSheet.fetch, FETCH_AFTER);

/** The sheet's gesture and animation libraries are a quarter of the app's code. */
export function Sheet(props: SheetProps): ReactElement | null {
  const part = useLazyPart(slidingSheet, props.open);
  return part ? <part.SlidingSheet {...props} /> : null;
}
