import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/screen/useAndroidBack';
import { useGoBack } from '@/hooks/screen/useGoBack';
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

interface FrameProps extends HeaderProps {
  kind: 'tab' | 'stack';
  /** Goes before the title. */
  lead?: ReactNode;
  children?: ReactNode;
}

function Frame({ kind, lead, title, subtitle, actions, children }: FrameProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <BlueGround kind="header" style={[styles[kind], { paddingTop: top + space.sm }]}>
      <Row gap={lead ? 'md' : 'sm'} style={styles.titleRow}>
        {lead}
        <Column gap="none" grow>
          <Text variant="heading" aria-level={1} color="onBrand" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="onBrandMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {children}
    </BlueGround>
  );
}

/** Tops a tab screen. `children` go under the title: a place, a search bar, a switch. */
export function TabHeader(props: HeaderProps & { children?: ReactNode }): ReactElement {
  return <Frame kind="tab" {...props} />;
}

interface StackProps extends HeaderProps {
  /** Where Back leads after a deep link; home by default. */
  backTo?: Href;
  /** For a step inside a screen: Back, Android's too, calls this and stays on the screen. */
  onBack?: () => void;
}

/** Tops a stacked screen. */
export function StackHeader({ backTo, onBack, ...header }: StackProps): ReactElement {
  const { t } = useTranslation();
  const leave = useGoBack(backTo);
  useAndroidBack(onBack);
  const back = (
    <IconButton
      icon="arrow-back"
      variant="glass"
      label={t('common.back')}
      onPress={onBack ?? leave}
    />
  );
  return <Frame kind="stack" lead={back} {...header} />;
}

const styles = StyleSheet.create({
  tab: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.section,
    borderBottomRightRadius: radius.section,
  },
  // As tall with no buttons as with them, so that the header keeps still between tabs.
  titleRow: { minHeight: size.touch },
  stack: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
