import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { color, typeScale } from '@/constants/theme';

type Variant = keyof typeof typeScale;
export type TextColor =
  'ink' | 'muted' | 'brand' | 'onBrand' | 'onBrandMuted' | 'success' | 'warning' | 'danger';

interface Props extends TextProps {
  variant?: Variant;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Takes the rest of a row and wraps inside it. */
  grow?: boolean;
}

const BLUE_VARIANTS: Variant[] = ['display', 'title', 'heading', 'price'];
const HEADING_LEVELS: Partial<Record<Variant, number>> = { title: 1, heading: 2 };

export function Text({
  variant = 'body',
  color: ink = BLUE_VARIANTS.includes(variant) ? 'brand' : 'ink',
  align,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color: color[ink], textAlign: align }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, grow: { flex: 1 } });
