import { MINUTE, openState, type Shop } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ToggleRow } from '@/components/ui';
import { cardSurface, space } from '@/constants/theme';
import { useNow } from '@/hooks/state/useNow';
import { useUpdateShopMutation } from '@/store/api/shop';
import { formatWhen } from '@/utils/dates';

export function OpenSwitch({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const [update, { isLoading }] = useUpdateShopMutation();
  const { openNow, nextOpenAt } = openState(shop, new Date(useNow(MINUTE)));
  const describe = (): string => {
    if (openNow) return t('shop.switch.open');
    if (nextOpenAt) return t('shop.switch.opensAt', { when: formatWhen(nextOpenAt) });
    return shop.isOpen ? t('shop.switch.noHours') : t('shop.switch.off');
  };
  return (
    <View style={styles.plate}>
      <ToggleRow
        title={t('shop.switch.title')}
        subtitle={describe()}
        value={shop.isOpen}
        disabled={isLoading}
        onChange={(isOpen) => update({ isOpen })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { ...cardSurface, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
