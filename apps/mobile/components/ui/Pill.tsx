import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, tones, type Tone } from '@/constants/theme';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  /** Takes the dot's place. */
  icon?: IconName;
  testID?: string;
}

export function Pill({ label, tone = 'neutral', icon, testID }: Props): ReactElement {
  const { fill, ink } = tones[tone];
  return (
    <View style={styles.holder} testID={testID}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon ? (
          <Ionicons aria-hidden name={icon} size={size.iconSm} color={ink} />
        ) : (
          <View style={[styles.dot, { backgroundColor: ink }]} />
        )}
        <Text variant="caption" style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill from stretching in a column, yet lets a row centre it.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
