import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { color, size, space, type Space } from '@/constants/theme';
import { Text } from './Text';

const ALIGN = { start: 'flex-start', center: 'center', end: 'flex-end', fill: 'stretch' } as const;
const JUSTIFY = { center: 'center', end: 'flex-end', between: 'space-between' } as const;

interface Props extends ViewProps {
  gap?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  grow?: boolean;
}

export function Column({
  gap = 'md',
  align = 'fill',
  justify,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const layout = {
    gap: space[gap],
    alignItems: ALIGN[align],
    justifyContent: justify && JUSTIFY[justify],
  };
  return <View style={[layout, grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Column gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />
  );
}

/** A title with a pill or price at its end, which drops below when both do not fit on a line. */
export function TitleRow({
  aside,
  children,
}: {
  aside: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Row wrap style={styles.titleRow}>
      <View style={styles.title}>{children}</View>
      {aside}
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

interface SectionProps {
  title: string;
  /** Sits at the end of the title's row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Text variant="heading" grow>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  titleRow: { rowGap: space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  divider: { height: size.hairline, backgroundColor: color.line },
});
