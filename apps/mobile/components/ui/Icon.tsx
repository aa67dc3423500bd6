import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, tones, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const SIZES = { sm: size.iconSm, md: size.icon, lg: size.iconLg, xl: size.iconXl };

interface Props {
  name: IconName;
  size?: keyof typeof SIZES;
  color?: keyof typeof color;
}

/** Decoration: the text or control around it carries the meaning. */
export function Icon({ name, size: scale = 'md', color: ink = 'brand' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={SIZES[scale]} color={color[ink]} />;
}

interface TileProps {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}

/** An icon on a tinted tile, leading a row or (large) an empty state. */
export function IconTile({ name, tone = 'info', large }: TileProps): ReactElement {
  const { fill, ink } = tones[tone];
  return (
    <View aria-hidden style={[styles.tile, large && styles.large, { backgroundColor: fill }]}>
      <Ionicons name={name} size={large ? size.iconXl : size.icon} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: size.emblem, height: size.emblem, borderRadius: radius.pill },
});
