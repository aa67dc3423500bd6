import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { haptics } from '@/services/feedback/haptics';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';

const STARS = [1, 2, 3, 4, 5];

function starIcon(position: number, value: number): IconName {
  const halves = Math.round(value * 2);
  if (halves >= position * 2) return 'star';
  return halves === position * 2 - 1 ? 'star-half' : 'star-outline';
}

export function Stars({ value, size }: { value: number; size?: 'md' | 'lg' }): ReactElement {
  const { t } = useTranslation();
  const label = t('common.starsOutOfFive', { stars: Number(value.toFixed(1)) });
  return (
    <Row accessible role="img" aria-label={label} gap="none">
      {STARS.map((position) => (
        <Icon key={position} name={starIcon(position, value)} size={size ?? 'sm'} color="star" />
      ))}
    </Row>
  );
}

interface PickerProps {
  label: string;
  /** 0 while nothing is chosen. */
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ label, value, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} justify="center">
      {STARS.map((position) => (
        <Tappable
          key={position}
          role="radio"
          aria-checked={position === value}
          aria-label={t('common.stars', { count: position })}
          style={styles.choice}
          onPress={() => {
            haptics.tap();
            onChange(position);
          }}
        >
          <Icon name={starIcon(position, value)} size="xl" color="star" />
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ choice: { alignItems: 'center', justifyContent: 'center' } });
