import { givenName } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxBell } from '@/components/inbox/InboxBell';
import { Column, Icon, Row, Tappable, Text } from '@/components/ui';
import { BlueGround } from '@/components/ui/BlueGround';
import { radius, size, space } from '@/constants/theme';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { useDoorstepName } from '@/hooks/addresses/useDoorstepName';
import { useUser } from '@/hooks/account/useUser';

interface Props {
  doorstep: Doorstep | undefined;
  onChangePlace: () => void;
  action: ReactNode;
  /** The search bar. */
  children: ReactNode;
}

export function HomeHeader({ doorstep, onChangePlace, action, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const firstName = givenName(useUser().name);
  const place = useDoorstepName(doorstep);
  return (
    <BlueGround kind="header" style={[styles.header, { paddingTop: top + space.sm }]}>
      <Row>
        <Column gap="none" grow>
          <Text variant="heading" aria-level={1} color="onBrand" numberOfLines={1}>
            {t('browse.greeting', { name: firstName })}
          </Text>
          <Tappable
            aria-label={t('browse.where.spoken', { place })}
            testID="doorstep"
            onPress={() => onChangePlace()}
            style={styles.place}
          >
            <Icon name="location" size="sm" color="action" />
            <Text variant="label" color="onBrand" numberOfLines={1} style={styles.placeName}>
              {place}
            </Text>
            <Icon name="chevron-down" size="sm" color="onBrand" />
          </Tappable>
        </Column>
        {action}
        <InboxBell />
      </Row>
      {children}
    </BlueGround>
  );
}

/** How much taller the place's touch target is than its line of text, above and below. */
const TARGET_MARGIN = (size.touch - size.icon) / 2;

const styles = StyleSheet.create({
  header: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.section,
    borderBottomRightRadius: radius.section,
  },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginVertical: -TARGET_MARGIN,
  },
  placeName: { flexShrink: 1 },
});
