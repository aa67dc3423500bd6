import type { ReactElement } from 'react';
import { lazyPart, useLazyPart } from '@/hooks/screen/useLazyPart';
import type { MapScene } from './scene';

const leafletSurface = lazyPart(() => import('./web/LeafletSurface'));

/** Leaflet and the place names load with the first map. Offline, the map waits, blank. */
export function MapSurface(scene: MapScene): ReactElement | null {
  const part = useLazyPart(leafletSurface);
  return part ? <part.LeafletSurface {...scene} /> : null;
}
