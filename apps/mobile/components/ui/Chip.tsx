import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
  /** One of several, of which one is selected. */
  radio?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, radio, icon, disabled }: Props): ReactElement {
  const ink = selected ? 'onBrand' : 'brand';
  const role = selected === undefined ? 'button' : 'checkbox';
  return (
    <Tappable
      role={radio ? 'radio' : role}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: size.hairline,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  selected: { borderColor: color.brand, backgroundColor: color.brand },
  label: { flexShrink: 1 },
});
