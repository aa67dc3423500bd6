import { durations } from '@water/core';
import { polledSource } from './polled-source';
import { toFix } from './source';

// A browser's `watchPosition` is silent while the driver stands still.
export const gps = polledSource(({ onFix, onTrouble }) =>
  navigator.geolocation.getCurrentPosition(
    ({ coords }) => void onFix(toFix(coords)),
    (error) => onTrouble(error.code === error.PERMISSION_DENIED ? 'blocked' : 'failed'),
    { enableHighAccuracy: true, timeout: durations.ping },
  ),
);
