import type { Place } from '@water/core';
import L from 'leaflet';
import { color, font, size, typeScale } from '@/constants/theme';

/** The room that one label needs, in pixels. */
const LABEL = { width: 110, height: 40 };

/** The list ranks nothing, and a locality's name tends to be shorter than a post office's. */
function rank(places: Place[]): Place[] { return places
  .filter(({ name }) => !/[.\d]|[A-Z]{2}/.test(name))
  .sort((one, other) => one.name.length - other.name.length);}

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

function labelIcon(name: string): L.DivIcon {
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
    iconSize: [LABEL.width - size.iconLg, size.iconSm],
  });
}

/** Names the places in view, leaving out those that would overlap. Returns the way to stop. */
export function labelPlaces(map: L.Map): () => void {
  const labels = L.layerGroup().addTo(map);
  let placesByRank: Place[] = [];
  let stopped = false;
  const draw = (): void => {
    labels.clearLayers();
    const view = map.getBounds();
    const taken: L.Point[] = [];
    for (const { name, lat, lon } of placesByRank) {
      if (!view.contains([lat, lon])) continue;
      const spot = map.latLngToContainerPoint([lat, lon]);
      const overlaps = ({ x, y }: L.Point): boolean =>
        Math.abs(x - spot.x) < LABEL.width && Math.abs(y - spot.y) < LABEL.height;
      if (taken.some(overlaps)) continue;
      taken.push(spot);
      const options = { icon: labelIcon(name), interactive: false, keyboard: false };
      L.marker([lat, lon], { ...options, pane: 'shadowPane' }).addTo(labels);
    }
  };
  // A plain import would put the list, which address search shares, in the first download.
  import('@water/core/places').then(({ bundledPlaces }) => {
    placesByRank = rank(bundledPlaces);
    if (!stopped) draw();
  }, () => undefined);
  map.on('moveend', draw);
  return () => {
    stopped = true;
    map.off('moveend', draw);
    labels.remove();
  };
}
