import Ionicons from '@expo/vector-icons/Ionicons';
import L from 'leaflet';
import { color, font, radius, shadow, size, typeScale } from '@/constants/theme';
import { GLIDE_MS, lookKeyOf, lookOf, type MapMarker } from '../scene';

const ON_TOP = 1000;

function badgeIcon(marker: MapMarker): L.DivIcon {
  const { icon, fill, ink } = lookOf(marker);
  const badge = document.createElement('div');
  badge.textContent = marker.text ?? String.fromCodePoint(Number(Ionicons.glyphMap[icon]));
  badge.ariaHidden = 'true';
  Object.assign(badge.style, {
    width: 'max-content',
    minWidth: `${size.chip}px`,
    margin: `${(size.touch - size.chip) / 2}px`,
    borderRadius: `${radius.pill}px`,
    font: marker.text ? `${typeScale.label.fontSize}px ${font.heavy}` : `${size.icon}px ionicons`,
    lineHeight: `${size.chip}px`,
    textAlign: 'center',
    color: color[ink],
    background: color[fill],
    boxShadow: `0 0 0 ${size.border}px ${color.card}, ${shadow.raised}`,
  });
  return L.divIcon({ html: badge, className: '', iconSize: [size.touch, size.touch] });
}

interface Drawn {
  layer: L.Marker;
  marker: MapMarker;
}

function draw(map: L.Map, marker: MapMarker): Drawn {
  const tappable = Boolean(marker.onPress);
  const layer = L.marker([marker.point.lat, marker.point.lon], {
    icon: badgeIcon(marker),
    interactive: tappable,
    keyboard: tappable,
  }).addTo(map);
  const drawn = { layer, marker };
  layer.on('click keypress', () => drawn.marker.onPress?.());
  return drawn;
}

function update(drawn: Drawn, marker: MapMarker): void {
  const { layer, marker: before } = drawn;
  drawn.marker = marker;
  if (lookKeyOf(before) !== lookKeyOf(marker)) layer.setIcon(badgeIcon(marker));
  layer.setZIndexOffset(lookOf(marker).fill === 'action' ? ON_TOP : 0);
  const element = layer.getElement();
  if (!element) return;
  element.role = marker.onPress ? 'button' : 'img';
  element.ariaLabel = marker.label;
  element.dataset.testid = `marker-${marker.kind}`;
  if (layer.getLatLng().equals([marker.point.lat, marker.point.lon])) return;
  // A lasting transition would also drag the marker behind every zoom.
  const from = element.style.transform;
  layer.setLatLng([marker.point.lat, marker.point.lon]);
  element.animate({ transform: [from, element.style.transform] }, GLIDE_MS);
}

/** Returns a function that makes the map's markers match a list, moving those that stay. */
export function markerPainter(map: L.Map): (markers: MapMarker[]) => void {
  const onMap = new Map<string, Drawn>();
  return (markers) => {
    const wanted = new Set(markers.map(({ id }) => id));
    for (const [id, { layer }] of onMap) {
      if (wanted.has(id)) continue;
      layer.remove();
      onMap.delete(id);
    }
    for (const marker of markers) {
      const drawn = onMap.get(marker.id) ?? draw(map, marker);
      onMap.set(marker.id, drawn);
      update(drawn, marker);
    }
  };
}
