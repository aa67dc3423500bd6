import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { BlueGround } from './BlueGround';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Glass icon buttons. */
  actions?: ReactNode;
}

/** Tops a tab screen. `children` go under the title: a place, a search bar, a switch. */
export function TabHeader({
  title,
  subtitle,
  actions,
  children,
}: HeaderProps & { children?: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <BlueGround kind="header" style={[styles.tab, { paddingTop: top + space.lg }]}>
      <Row style={styles.titleRow}>
        <Column gap="none" grow>
          <Text variant="title" color="onBrand" numberOfLines={2}>
            {title}
          </Text>
          <Subtitle text={subtitle} />
        </Column>
        {actions}
      </Row>
      {children}
    </BlueGround>
  );
}

/** Tops a stacked screen. `backTo` is where Back leads after a deep link; home by default. */
export function StackHeader({
  title,
  subtitle,
  actions,
  backTo,
}: HeaderProps & { backTo?: Href }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack(backTo);
  return (
    <BlueGround kind="header" style={[styles.stack, { paddingTop: top + space.sm }]}>
      <Row gap="md">
        <IconButton icon="arrow-back" variant="glass" label={t('common.back')} onPress={goBack} />
        <Column gap="none" grow>
          <Text variant="heading" aria-level={1} color="onBrand" numberOfLines={2}>
            {title}
          </Text>
          <Subtitle text={subtitle} />
        </Column>
        {actions}
      </Row>
    </BlueGround>
  );
}

function Subtitle({ text }: { text: string | undefined }): ReactElement | null {
  return text ? (
    <Text variant="small" color="onBrandMuted" numberOfLines={1}>
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  tab: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  // As tall with no buttons as with them, so that the header keeps still between tabs.
  titleRow: { minHeight: size.touch },
  stack: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
