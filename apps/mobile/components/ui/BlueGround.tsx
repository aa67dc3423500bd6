import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { color, gradient, radius } from '@/constants/theme';

interface Props {
  kind: keyof typeof gradient;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The blue gradient with faint circles, behind headers and summary cards. */
export function BlueGround({ kind, style, children }: Props): ReactElement {
  return (
    <LinearGradient
      colors={gradient[kind]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.ground, style]}
    >
      <View style={styles.circles}>
        <View style={[styles.circle, styles.large]} />
        <View style={[styles.circle, styles.small]} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { overflow: 'hidden', backgroundColor: color.brand },
  circles: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: radius.pill, backgroundColor: color.glassFaint },
  large: { width: 200, height: 200, top: -90, right: -50 },
  small: { width: 120, height: 120, bottom: -60, left: -24 },
});
