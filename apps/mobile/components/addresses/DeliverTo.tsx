import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Tappable, Text } from '@/components/ui';
import { color, radius, space } from '@/constants/theme';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { useDoorstepName } from '@/hooks/addresses/useDoorstepName';
import { describeFloor } from '@/utils/orders';

interface Props {
  doorstep: Doorstep | undefined;
  onChange: () => void;
}

/** Names the door that the prices on this screen are for. */
export function DeliverTo({ doorstep, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const place = useDoorstepName(doorstep);
  const floor = doorstep && describeFloor(doorstep);
  return (
    <Tappable testID="deliver-to" onPress={() => onChange()} style={styles.strip}>
      <Icon name="location" />
      <Column gap="none" grow>
        <Text variant="caption" color="muted">
          {[t('checkout.address.title'), floor].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {place}
        </Text>
      </Column>
      <Text variant="label" color="brand">
        {t('checkout.address.change')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: color.brandTint,
  },
});
