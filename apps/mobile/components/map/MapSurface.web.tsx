import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useOnline } from '@/hooks/useOnline';
import type { MapScene } from './scene';

let loaded: ComponentType<MapScene> | undefined;

/** Leaflet and the place names load with the first map. Offline, the map waits, blank. */
export function MapSurface(scene: MapScene): ReactElement | null {
  const [Surface, setSurface] = useState(() => loaded);
  const online = useOnline();
  useEffect(() => {
    if (Surface || !online) return;
    import('./web/LeafletSurface').then(
      ({ LeafletSurface }) => setSurface(() => (loaded = LeafletSurface)),
      () => undefined,
    );
  }, [Surface, online]);
  return Surface ? <Surface {...scene} /> : null;
}
