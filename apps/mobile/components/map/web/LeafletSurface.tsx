import 'leaflet/dist/leaflet.css';
import { distanceKm, type Point } from '@water/core';
import L from 'leaflet';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Column, IconButton } from '@/components/ui';
import { color, size, space } from '@/constants/theme';
import { useGetServiceInfoQuery } from '@/store/api/account';
import { useGetServedAreaQuery } from '@/store/api/served-area';
import { frameKeyOf, frameOf, isSameSpot, type MapScene } from '../scene';
import { labelPlaces, plainGround } from './ground';
import { markerPainter } from './markers';

const toLatLng = ({ lat, lon }: Point): L.LatLngTuple => [lat, lon];
const toPoint = ({ lat, lng }: L.LatLng): Point => ({ lat, lon: lng });

function useLayer(map: L.Map, layer: L.Layer): void {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

function useGround(map: L.Map, { markers }: MapScene): void {
  const area = useGetServedAreaQuery().data?.coordinates;
  const tileUrl = useGetServiceInfoQuery().data?.mapTileUrl;
  const ground = useMemo(
    () => (tileUrl ? L.tileLayer(tileUrl) : plainGround(area)),
    [area, tileUrl],
  );
  useLayer(map, ground);
  useEffect(() => {
    const points = (markers ?? []).map(({ point }) => point);
    return tileUrl ? undefined : labelPlaces(map, points);
  }, [map, tileUrl, markers]);
}

function useShapes(map: L.Map, { circle, route }: MapScene): void {
  const shapes = useMemo(() => {
    const style = { interactive: false, color: color.brandLight, weight: size.border };
    const group = L.layerGroup([
      L.polyline((route ?? []).map(toLatLng), { ...style, weight: space.xs }),
    ]);
    if (!circle) return group;
    const fill = { radius: circle.radiusKm * 1000, fillColor: color.reach, fillOpacity: 1 };
    return group.addLayer(L.circle(toLatLng(circle.centre), { ...style, ...fill }));
  }, [circle, route]);
  useLayer(map, shapes);
}

/** Frames the scene, and in picking mode reports where the user has moved the map to. */
function useCamera(map: L.Map, scene: MapScene): void {
  const { pin } = scene;
  const movingItself = useRef(false);
  const frame = useLatestCallback(() => {
    if (!map.getContainer().clientWidth) return;
    movingItself.current = true;
    map.invalidateSize({ pan: false });
    if (!pin) {
      const zoomButtons = scene.still ? 0 : size.touch;
      map.fitBounds(frameOf(scene).map(toLatLng), {
        paddingTopLeft: [space.xl, space.xl],
        paddingBottomRight: [space.xl + zoomButtons, space.xl],
        animate: false,
      });
    } else if (!isSameSpot(pin.point, toPoint(map.getCenter()))) {
      map.setView(toLatLng(pin.point), map.getZoom(), { animate: false });
    }
    movingItself.current = false;
  });
  const pick = useLatestCallback((at: L.LatLng) => {
    const point = toPoint(at.wrap());
    if (pin && !movingItself.current && !isSameSpot(point, pin.point)) pin.onMove(point);
  });

  const frameKey = frameKeyOf(scene);
  useEffect(() => frame(), [frame, frameKey, pin?.point.lat, pin?.point.lon]);
  useEffect(() => {
    const handlers = {
      moveend: () => pick(map.getCenter()),
      click: ({ latlng }: L.LeafletMouseEvent) => pick(latlng),
    };
    const resizes = new ResizeObserver(() => frame());
    resizes.observe(map.getContainer());
    map.on(handlers);
    return () => {
      resizes.disconnect();
      map.off(handlers);
    };
  }, [map, frame, pick]);
}

function useScale(map: L.Map, { onScale }: MapScene): void {
  useEffect(() => {
    const under = (x: number): Point => toPoint(map.containerPointToLatLng([x, 0]));
    const report = (): void => onScale?.(distanceKm(under(0), under(1)));
    report();
    map.on('zoomend', report);
    return () => void map.off('zoomend', report);
  }, [map, onScale]);
}

function Scene({ map, scene }: { map: L.Map; scene: MapScene }): ReactElement | null {
  const { t } = useTranslation();
  const paint = useMemo(() => markerPainter(map), [map]);
  useCamera(map, scene);
  useScale(map, scene);
  useGround(map, scene);
  useShapes(map, scene);
  useEffect(() => paint(scene.markers ?? []), [paint, scene.markers]);
  return scene.still ? null : (
    <Column gap="xs" style={styles.zoom}>
      <IconButton
        variant="card"
        icon="add"
        label={t('common.zoomIn')}
        onPress={() => map.zoomIn()}
      />
      <IconButton
        variant="card"
        icon="remove"
        label={t('common.zoomOut')}
        onPress={() => map.zoomOut()}
      />
    </Column>
  );
}

const LOCALITY_ZOOM = 14;

export function LeafletSurface(scene: MapScene): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const create = useLatestCallback((element: HTMLElement) => {
    const movable = !scene.still;
    // Zooming about the centre keeps a picked pin where it is.
    const zooming = movable && (scene.pin ? 'center' : true);
    return L.map(element, {
      center: toLatLng(scene.pin?.point ?? frameOf(scene)[0]),
      zoom: LOCALITY_ZOOM,
      minZoom: 8,
      maxZoom: 18,
      zoomSnap: 0.25,
      // Its closing timer throws if the screen is left in mid-zoom.
      zoomAnimation: false,
      trackResize: false,
      zoomControl: false,
      attributionControl: false,
      scrollWheelZoom: false,
      dragging: movable,
      keyboard: movable,
      boxZoom: false,
      touchZoom: zooming,
      doubleClickZoom: zooming,
    }).addControl(L.control.scale({ imperial: false }));
  });
  useEffect(() => {
    if (!holder.current) return;
    const created = create(holder.current);
    setMap(created);
    return () => void created.remove();
  }, [create]);

  return (
    <>
      <div ref={holder} style={{ position: 'absolute', inset: 0, zIndex: 0, background: 'none' }} />
      {map && <Scene map={map} scene={scene} />}
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', top: space.sm, right: space.sm },
});
