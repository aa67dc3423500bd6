import { limits, type Door } from '@water/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, ListRow, Sheet, Stepper, Tappable, Text, ToggleRow } from '@/components/ui';
import { color, radius, space } from '@/constants/theme';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { useAppDispatch } from '@/hooks/state/useStore';
import { doorSet } from '@/store/slices/browsing';
import { describeFloor } from '@/utils/orders';

/** Names the floor that prices are for. A saved address is edited; any other door is set here. */
export function PriceBasis({ doorstep }: { doorstep: Doorstep }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<Door>();
  const { address, floor, hasLift } = doorstep;
  const change = (): void =>
    address ? router.push(`/addresses/${address.id}`) : setDraft({ floor, hasLift });
  const apply = (door: Door): void => {
    dispatch(doorSet(door));
    setDraft(undefined);
  };
  return (
    <>
      <Tappable onPress={change} testID="price-basis" style={styles.strip}>
        <Icon name="business" size="sm" />
        <Text variant="small" grow>
          {t('browse.door.pricesFor')} <Text variant="label">{describeFloor(doorstep)}</Text>
        </Text>
        <Text variant="label" color="brand">
          {t('browse.change')}
        </Text>
      </Tappable>
      {draft && (
        <Sheet open title={t('browse.door.title')} onClose={() => setDraft(undefined)}>
          <ListRow
            title={t('browse.door.floor')}
            subtitle={t('browse.door.floorHint')}
            trailing={
              <Stepper
                label={t('browse.door.floor')}
                value={draft.floor}
                min={0}
                max={limits.floor}
                onChange={(value) => setDraft({ ...draft, floor: value })}
              />
            }
          />
          <ToggleRow
            title={t('browse.door.lift')}
            subtitle={t('browse.door.liftHint')}
            value={draft.hasLift}
            onChange={(value) => setDraft({ ...draft, hasLift: value })}
          />
          <Button label={t('browse.door.apply')} onPress={() => apply(draft)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: color.brandTint,
  },
});
