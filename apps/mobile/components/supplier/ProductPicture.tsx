import type { ProductKind } from '@water/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { color, font, radius, size } from '@/constants/theme';
import type { BrandMark } from '@/utils/brand-marks';

const BODIES = {
  can20l: 'M20 7h8v4l10 4q4 2 4 6v22q0 4-4 4H10q-4 0-4-4V21q0-4 4-6l10-4z',
  bottle: 'M21 7h6v3l6 7q2 2 2 5v22q0 3-3 3H16q-3 0-3-3V22q0-3 2-5l6-7z',
};
const CAP = 'M19 1h10v5H19z';

/** A drawn can or bottle in the brand's colour, with its letters: no logo is ours to use. */
export function ProductPicture({
  kind,
  mark,
}: {
  kind: ProductKind;
  mark: BrandMark;
}): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size.touch} height={size.touch} viewBox="0 0 48 48">
        <Path d={BODIES[kind]} fill={mark.ink} />
        <Path d={CAP} fill={color.outline} />
        <Text
          x={24}
          y={37}
          textAnchor="middle"
          fontFamily={font.heavy}
          fontSize={kind === 'bottle' ? 13 : 18}
          fill={color.onBrand}
        >
          {mark.letters}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.input,
    height: size.digit,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: color.well,
  },
});
