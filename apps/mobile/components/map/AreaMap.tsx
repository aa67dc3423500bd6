import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { color, radius, size } from '@/constants/theme';
import { MapSurface } from './MapSurface';
import type { MapScene } from './scene';

interface Props extends MapScene {
  label: string;
  /** Takes all the room there is, with square corners. */
  fill?: boolean;
  /** For a screen that has more to show without scrolling. */
  short?: boolean;
}

export function AreaMap({ label, fill, short, ...scene }: Props): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      testID="map"
      style={[styles.map, fill ? styles.fill : styles.inset, short && styles.short]}
    >
      <MapSurface {...scene} />
      {scene.pin && (
        <View style={styles.pin}>
          <Icon name="location" size="xl" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: color.mapGround },
  fill: { flex: 1 },
  inset: { height: size.map, borderRadius: radius.card },
  short: { height: size.shortMap },
  // The padding lifts the icon so that its tip is on the map's centre.
  pin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: size.iconXl,
    pointerEvents: 'none',
  },
});
