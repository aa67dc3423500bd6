import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { haptics } from '@/services/feedback/haptics';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, TitleRow } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Wording {
  title: string;
  subtitle?: string;
  icon?: IconName;
  destructive?: boolean;
  /** A pill beside the title, or under it where room is short. */
  status?: ReactNode;
}

export function RowWording({ title, subtitle, icon, destructive, status }: Wording): ReactElement {
  return (
    <>
      {icon && <IconTile name={icon} tone={destructive ? 'danger' : 'info'} />}
      <Column gap="none" grow>
        <TitleRow aside={status}>
          <Text variant="strong" color={destructive ? 'danger' : 'ink'}>
            {title}
          </Text>
        </TitleRow>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

interface ListRowProps extends Wording {
  onPress?: () => unknown;
  /** Replaces the chevron. A control belongs here only on a row with no `onPress`. */
  trailing?: ReactNode;
  disabled?: boolean;
}

export function ListRow({ onPress, trailing, disabled, ...wording }: ListRowProps): ReactElement {
  const content = <RowWording {...wording} />;
  return onPress ? (
    <Tappable onPress={() => void onPress()} disabled={disabled} style={styles.row}>
      {content}
      {trailing ?? <Icon name="chevron-forward" color="outline" />}
    </Tappable>
  ) : (
    <View style={styles.row}>
      {content}
      {trailing}
    </View>
  );
}

export interface ToggleRowProps extends Wording {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, so the target is thumb-sized. */
export function ToggleRow({ value, onChange, disabled, ...wording }: ToggleRowProps): ReactElement {
  const toggle = (): void => {
    haptics.tap();
    onChange(!value);
  };
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={toggle}
      style={styles.row}
    >
      <RowWording {...wording} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.input },
  track: {
    width: size.button,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: color.brand },
  thumb: {
    width: size.iconLg,
    height: size.iconLg,
    borderRadius: radius.pill,
    backgroundColor: color.card,
  },
});
