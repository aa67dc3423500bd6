import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const LOOKS = {
  info: { icon: 'information-circle', ink: 'brand' },
  success: { icon: 'checkmark-circle', ink: 'success' },
  warning: { icon: 'warning', ink: 'warning' },
  danger: { icon: 'alert-circle', ink: 'danger' },
} as const;

export type NoticeTone = keyof typeof LOOKS;

interface Props {
  tone?: NoticeTone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Buttons or more detail. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  tone = 'info',
  title,
  message,
  icon,
  children,
  testID,
}: Props): ReactElement {
  const look = LOOKS[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="start"
      testID={testID}
      style={[styles.notice, { backgroundColor: tones[tone].fill }]}
    >
      <View style={styles.icon}>
        <Icon name={icon ?? look.icon} color={look.ink} />
      </View>
      <Column gap="xs" grow>
        {title ? (
          <Text variant="strong" color={look.ink}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {Children.toArray(children).length > 0 && (
          <Column gap="sm" style={styles.more}>
            {children}
          </Column>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.card },
  more: { marginTop: space.xs },
  icon: { height: size.iconLg, justifyContent: 'center' },
});
