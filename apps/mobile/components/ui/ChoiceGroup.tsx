import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { RowWording } from './Rows';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  variant?: 'rows' | 'chips';
}

export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'rows',
}: Props<Value>): ReactElement {
  if (variant === 'chips') {
    return (
      <Row role="radiogroup" aria-label={label} wrap style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            radio
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => void onChange(option.value)}
          />
        ))}
      </Row>
    );
  }
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => void onChange(option.value)}
            style={[styles.option, selected && styles.selected]}
          >
            <RowWording title={option.label} subtitle={option.description} icon={option.icon} />
            <Icon
              name={selected ? 'radio-button-on' : 'radio-button-off'}
              size="lg"
              color={selected ? 'brand' : 'outline'}
            />
          </Tappable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: space.none },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  selected: { borderColor: color.brand },
});
