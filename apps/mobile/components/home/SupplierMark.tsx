import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { color, radius, size } from '@/constants/theme';
import { brandMarks } from '@/utils/brand-marks';

const RIPPLE_CORNERS = [
  { top: -size.iconSm, left: -size.iconSm },
  { top: -size.iconSm, right: -size.iconSm },
  { bottom: -size.iconSm, left: -size.iconSm },
  { bottom: -size.iconSm, right: -size.iconSm },
];

/** Initials, a colour, an outline and a ripple, which all follow from the name and so never change. */
export function SupplierMark({ name }: { name: string }): ReactElement {
  const { ink, letters } = brandMarks([name])(name);
  const borderRadius = name.length % 2 ? radius.pill : radius.md;
  const corner = RIPPLE_CORNERS[name.charCodeAt(1) % RIPPLE_CORNERS.length];
  return (
    <View aria-hidden style={[styles.mark, { backgroundColor: ink, borderRadius }]}>
      <View style={[styles.ripple, corner]} />
      <Text variant="price" color="onBrand" maxFontSizeMultiplier={1}>
        {letters}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  ripple: {
    position: 'absolute',
    width: size.chip,
    height: size.chip,
    borderRadius: radius.pill,
    backgroundColor: color.glass,
  },
});
