import { SECOND } from '@water/core';
import type { ReactElement } from 'react';
import { lazyPart, useLazyPart } from '@/hooks/useLazyPart';
import type { SheetProps } from './SlidingSheet';

/** Late enough to let the screen load first, soon enough to be there when the network goes. */
const FETCH_AFTER = 2 * SECOND;

const slidingSheet = lazyPart(() => import('./SlidingSheet'));

/** The sheet's gesture and animation libraries are a quarter of the app's code. */
export function Sheet(props: SheetProps): ReactElement | null {
  const part = useLazyPart(slidingSheet, props.open ? 0 : FETCH_AFTER);
  return part ? <part.SlidingSheet {...props} /> : null;
}
