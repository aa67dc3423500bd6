import type { ProductKind } from '@water/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { color, radius, size } from '@/constants/theme';

const SHAPES = {
  can20l: {
    body: 'M21 9h6v4l7 4q3 2 3 5v18q0 4-4 4H15q-4 0-4-4V22q0-3 3-5l7-4z',
    label: 'M11 26h26v9H11z',
  },
  bottle: {
    body: 'M22 9h4v2l4 6q1 2 1 4v20q0 3-3 3h-8q-3 0-3-3V21q0-2 1-4l4-6z',
    label: 'M17 24h14v9H17z',
  },
};
const CAP = 'M20 4h8v5h-8z';

export function ProductPicture({ kind }: { kind: ProductKind }): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size.touch} height={size.touch} viewBox="0 0 48 48">
        <Path d={SHAPES[kind].body} fill={color.brandLight} />
        <Path d={SHAPES[kind].label} fill={color.onBrandMuted} fillOpacity={0.7} />
        <Path d={CAP} fill={color.brandDark} />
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
    backgroundColor: color.brandTint,
  },
});
