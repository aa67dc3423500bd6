import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaMap, type MapMarker } from '@/components/map';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useTasks } from '@/hooks/driving/useTasks';
import { homeHref, orderHref } from '@/utils/routes';

export default function RoundMap(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('round.map')} backTo={homeHref('driver')} />}
    >
      <Loaded query={useTasks()}>
        {(tasks) => {
          const markers = tasks.flatMap(({ id, addressSnapshot: door }, index): MapMarker[] =>
            door
              ? [
                  {
                    id,
                    kind: 'home',
                    point: door,
                    text: String(index + 1),
                    label: `${index + 1}. ${door.line}`,
                    selected: index === 0,
                    onPress: () => router.push(orderHref('driver', id)),
                  },
                ]
              : [],
          );
          return (
            <AreaMap
              fill
              label={t('round.map')}
              markers={markers}
              route={markers.map(({ point }) => point)}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
