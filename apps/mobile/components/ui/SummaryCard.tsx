import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, shadow, size, space } from '@/constants/theme';
import { BlueGround } from './BlueGround';
import { Icon, type IconName } from './Icon';
import { Column, Row, TitleRow } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Sits at the end of the title's row: a pill or a price. */
  aside?: ReactNode;
  /** Text here needs the `onBrand` or `onBrandMuted` colour. */
  children?: ReactNode;
}

export function SummaryCard({ title, subtitle, icon, aside, children }: Props): ReactElement {
  return (
    <BlueGround kind="summary" style={styles.card}>
      <Row gap="md">
        {icon && (
          <View style={styles.emblem}>
            <Icon name={icon} size="lg" color="action" />
          </View>
        )}
        <Column gap="none" grow>
          <TitleRow aside={aside}>
            <Text variant="heading" color="onBrand">
              {title}
            </Text>
          </TitleRow>
          {subtitle ? (
            <Text variant="small" color="onBrandMuted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children}
    </BlueGround>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.section,
    boxShadow: shadow.raised,
  },
  emblem: {
    width: size.input,
    height: size.input,
    borderRadius: radius.card,
    backgroundColor: color.glass,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
