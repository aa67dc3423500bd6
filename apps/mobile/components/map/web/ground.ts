import type { Point } from '@water/core';
import L from 'leaflet';
import { color, font, size, space, typeScale } from '@/constants/theme';

const GRID_CELL = 64;

/** With no streets to draw, a faint grid shows that the map is moving. */
class Grid extends L.GridLayer {
  override createTile(): HTMLElement {
    const cell = document.createElement('div');
    cell.style.boxShadow = `inset ${size.hairline}px ${size.hairline}px ${color.card}`;
    return cell;
  }
}

export function plainGround(coordinates: number[][][][] = []): L.Layer {
  return L.layerGroup([boundaryLayer(coordinates), new Grid({ tileSize: GRID_CELL, zIndex: 300 })]);
}

function boundaryLayer(coordinates: number[][][][]): L.Layer {
  const area = { type: 'MultiPolygon', coordinates } as const;
  return L.geoJSON(area, {
    interactive: false,
    pane: 'tilePane',
    style: {
      color: color.outline,
      weight: size.border,
      dashArray: '6 6',
      fillColor: color.brandTint,
      fillOpacity: 1,
    },
  });
}

function labelIcon(name: string, width: number): L.DivIcon {
  const label = document.createElement('div');
  label.textContent = name;
  label.ariaHidden = 'true';
  Object.assign(label.style, {
    font: `${typeScale.caption.fontSize}px/1.1 ${font.regular}`,
    color: color.muted,
    textAlign: 'center',
  });
  return L.divIcon({
    html: label,
    className: '',
    iconSize: [width - size.iconLg, size.iconSm],
  });
}

function underZoomButtons(map: L.Map): Point[] {
  const inset = space.sm + size.touch / 2;
  return [inset, inset + size.touch].map((y) => {
    const { lat, lng } = map.containerPointToLatLng([map.getSize().x - inset, y]);
    return { lat, lon: lng };
  });
}

/** Names the places in view, around the markers. Returns the way to stop. */
export function labelPlaces(map: L.Map, markers: Point[]): () => void {
  const labels = L.layerGroup().addTo(map);
  const draw = async (): Promise<void> => {
    // A plain import would put the list, which address search shares, in the first download.
    const places = await import('@water/core/places').catch(() => undefined);
    if (!places || !map.hasLayer(labels)) return;
    labels.clearLayers();
    const named = places.layOutLabels(places.bundledPlaces, {
      size: map.getSize(),
      pixelOf: ({ lat, lon }) => map.latLngToContainerPoint([lat, lon]),
      markers: [...markers, ...underZoomButtons(map)],
    });
    for (const { name, x, y } of named) {
      const icon = labelIcon(name, places.LABEL_ROOM.width);
      L.marker(map.containerPointToLatLng([x, y]), {
        icon,
        interactive: false,
        keyboard: false,
        pane: 'shadowPane',
      }).addTo(labels);
    }
  };
  void draw();
  map.on('moveend', draw);
  return () => {
    map.off('moveend', draw);
    labels.remove();
  };
}
