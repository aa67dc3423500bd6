import 'leaflet/dist/leaflet.css';
import { Box, Typography } from '@mui/material';
import { api, type Point } from '@water/core';
import { bundledPlaces, LABEL_ROOM, layOutLabels } from '@water/core/places';
import L from 'leaflet';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useEvent } from 'react-admin';
import { useReply } from '../server/use-reply';
import { color, TOUCH } from '../theme';

export interface Area extends Point {
  serviceRadiusKm: number;
}

interface AreaMapProps {
  area?: Area;
  /** Drawn dashed beside the approved one. */
  requested?: Area;
  /** Drawn over the ground, on a taller map. */
  overlay?: L.Layer;
  onPick?(point: Point): void;
}

const DELHI_VIEW: L.MapOptions = { center: [28.64, 77.12], zoom: 10, minZoom: 8, maxZoom: 18 };

function drawPlaceNames(map: L.Map, layer: L.LayerGroup): void {
  layer.clearLayers();
  const named = layOutLabels(bundledPlaces, {
    size: map.getSize(),
    pixelOf: ({ lat, lon }) => map.latLngToContainerPoint([lat, lon]),
  });
  for (const { name, x, y } of named) {
    const html = Object.assign(document.createElement('span'), {
      textContent: name,
      ariaHidden: 'true',
    });
    const icon = L.divIcon({ html, className: 'place-name', iconSize: [LABEL_ROOM.width, 16] });
    L.marker(map.containerPointToLatLng([x, y]), {
      icon,
      interactive: false,
      keyboard: false,
    }).addTo(layer);
  }
}

/** The operator's tiles if there are any, or else the boundary and place names on a plain ground. */
function useGround(map: L.Map | undefined): void {
  const boundary = useReply(api.getServedArea).data;
  const tiles = useReply(api.getServiceInfo).data?.mapTileUrl;
  useEffect(() => {
    if (!map || !boundary) return;
    const style = {
      color: color.muted,
      weight: 2,
      dashArray: '6 6',
      fillColor: color.brandTint,
      fillOpacity: tiles ? 0 : 1,
    };
    const outline = { type: 'MultiPolygon', coordinates: boundary.coordinates } as const;
    const names = L.layerGroup();
    const ground = L.layerGroup([
      tiles ? L.tileLayer(tiles) : names,
      L.geoJSON(outline, { style, pane: 'tilePane', interactive: false }),
    ]);
    const redraw = (): void => drawPlaceNames(map, names);
    map.addLayer(ground).on('moveend', redraw).fire('moveend');
    return () => void map.off('moveend', redraw).removeLayer(ground);
  }, [map, boundary, tiles]);
}

function useArea(map: L.Map | undefined, area: Area | undefined, dashArray?: string): void {
  const { lat, lon, serviceRadiusKm = 0 } = area ?? {};
  useEffect(() => {
    if (!map || lat === undefined || lon === undefined) return;
    const look = { color: color.brand, interactive: false };
    const circle = L.circle([lat, lon], {
      ...look,
      radius: serviceRadiusKm * 1000,
      dashArray,
      fillOpacity: 0.1,
    });
    const drawn = L.layerGroup([
      circle,
      L.circleMarker([lat, lon], { ...look, radius: 8, fillColor: color.action, fillOpacity: 1 }),
    ]).addTo(map);
    map.fitBounds(circle.getBounds(), { animate: false, maxZoom: 14 });
    return () => void drawn.remove();
  }, [map, lat, lon, serviceRadiusKm, dashArray]);
}

export function AreaMap({ area, requested, overlay, onPick }: AreaMapProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const pick = useEvent<[L.LatLng], void>(({ lat, lng }: L.LatLng) =>
    onPick?.({ lat: Number(lat.toFixed(5)), lon: Number(lng.toFixed(5)) }),
  );
  useEffect(() => {
    const created = L.map(holder.current as HTMLElement, {
      ...DELHI_VIEW,
      attributionControl: false,
      zoomAnimation: false,
      scrollWheelZoom: false,
    });
    setMap(
      created
        .addControl(L.control.scale({ imperial: false }))
        .on('click', ({ latlng }) => pick(latlng)),
    );
    return () => void created.remove();
  }, [pick]);
  useGround(map);
  useEffect(() => {
    if (!map || !overlay) return;
    overlay.addTo(map);
    return () => void overlay.remove();
  }, [map, overlay]);
  useArea(map, area);
  useArea(map, requested, '4 8');
  const credit = useReply(api.getServedArea).data?.credit;
  return (
    <Box sx={{ width: '100%' }}>
      <Box
        ref={holder}
        role="group"
        aria-label="Delivery area"
        sx={{
          height: overlay ? 520 : 340,
          zIndex: 0,
          borderRadius: 1,
          '&&': { background: color.outside },
          '&& .leaflet-bar a': { width: TOUCH, height: TOUCH, lineHeight: `${TOUCH}px` },
          '& .place-name': { color: color.muted, textAlign: 'center' },
        }}
      />
      <Typography variant="caption" color="textSecondary">
        Places: GeoNames (CC BY 4.0). {credit && `Boundary: ${credit}.`}
      </Typography>
    </Box>
  );
}
