import { Box, Stack, Typography } from '@mui/material';
import { distanceKm, type Point } from '@water/core';
import { type Coverage, pointIn, unservedRules } from '@water/core/admin';
import { bundledPlaces } from '@water/core/places';
import L from 'leaflet';
import { type ReactElement, useMemo } from 'react';
import { AreaMap } from '../parts/AreaMap';
import { color } from '../theme';
import { FigureTable } from './FigureTable';

const MOST_LISTED = 50;

/** Fewest suppliers first. */
const shades = [
  { from: 1, label: '1 supplier', opacity: 0.12 },
  { from: 2, label: '2 to 4', opacity: 0.24 },
  { from: 5, label: '5 or more', opacity: 0.38 },
];

function outlineOf(square: number): L.LatLngTuple[][] {
  const [low, high] = [pointIn(square, 0), pointIn(square, 1)];
  // prettier-ignore
  return [[[low.lat, low.lon], [low.lat, high.lon], [high.lat, high.lon], [high.lat, low.lon]]];
}

function draw({ reach, unserved }: Coverage): L.Layer {
  // Each shade is one shape, so that no seam shows between its squares.
  const areas = shades.map(({ from, opacity }, index) => {
    const below = shades[index + 1]?.from ?? Infinity;
    const squares = reach.flatMap((count, square) =>
      count >= from && count < below ? [outlineOf(square)] : [],
    );
    const look = { stroke: false, fillColor: color.brand, fillOpacity: opacity };
    return L.polygon(squares, { ...look, interactive: false, smoothFactor: 0 });
  });
  const wanting = unserved.map(({ square, searches }) =>
    L.polygon(outlineOf(square), { color: color.danger, weight: 2, fillOpacity: 0.8 }).bindTooltip(
      `${searches} searches`,
    ),
  );
  return L.layerGroup([...areas, ...wanting]);
}

function describePlace(point: Point): string {
  const nearest = bundledPlaces.reduce((best, place) =>
    distanceKm(point, place) < distanceKm(point, best) ? place : best,
  );
  const km = Math.round(distanceKm(point, nearest));
  return km > 1 ? `${km} km from ${nearest.name}` : nearest.name;
}

function Key({
  label,
  fill,
  opacity,
}: {
  label: string;
  fill: string;
  opacity: number;
}): ReactElement {
  return (
    <Stack direction="row" sx={{ gap: 0.75, alignItems: 'center' }}>
      <Box sx={{ width: 14, height: 14, flexShrink: 0, background: fill, opacity }} />
      <Typography variant="body2">{label}</Typography>
    </Stack>
  );
}

export function CoverageMap({ coverage }: { coverage: Coverage }): ReactElement {
  const overlay = useMemo(() => draw(coverage), [coverage]);
  const { days, shownFrom } = unservedRules;
  const rows = coverage.unserved
    .slice(0, MOST_LISTED)
    .map((spot) => [
      describePlace(spot),
      `${spot.lat.toFixed(3)}, ${spot.lon.toFixed(3)}`,
      String(spot.searches),
    ]);
  return (
    <>
      <Stack direction="row" sx={{ columnGap: 2, flexWrap: 'wrap' }}>
        {shades.map(({ label, opacity }) => (
          <Key key={label} label={label} fill={color.brand} opacity={opacity} />
        ))}
        <Key
          label={`${shownFrom} or more searches found nobody in ${days} days`}
          fill={color.danger}
          opacity={1}
        />
      </Stack>
      <AreaMap overlay={overlay} />
      {rows.length > 0 && (
        <FigureTable
          of="Searches that found nobody"
          headings={['Square', 'Its centre', 'Searches']}
          rows={rows}
        />
      )}
    </>
  );
}
