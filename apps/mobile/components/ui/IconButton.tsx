import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  /** Translucent, for the blue headers. */
  glass: { fill: color.glass, ink: 'onBrand' },
  soft: { fill: color.brandTint, ink: 'brand' },
  /** White, for use over a map. */
  card: { fill: color.card, ink: 'brand' },
  plain: { fill: color.none, ink: 'brand' },
  main: { fill: color.action, ink: 'brand' },
} as const;
const MAX_COUNT = 99;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  count?: number;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  count = 0,
  ...rest
}: Props): ReactElement {
  const { t } = useTranslation();
  const { fill, ink } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={count > 0 ? t('common.withCount', { label, number: count }) : label}
      onPress={() => void onPress()}
      style={[styles.button, { backgroundColor: fill }]}
      {...rest}
    >
      <Icon name={icon} size="lg" color={ink} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="brand" maxFontSizeMultiplier={1.2}>
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: size.badge,
    minHeight: size.badge,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.action,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
