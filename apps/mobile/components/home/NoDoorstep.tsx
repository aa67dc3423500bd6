import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState, Skeleton } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/state/useStore';
import type { PositionTrouble } from '@/services/location/position';
import { positionPicked } from '@/store/slices/browsing';

interface Props {
  trouble: PositionTrouble | undefined;
  onChangePlace: () => void;
}

/** Stands in for the list while the phone is being found, or when it cannot be. */
export function NoDoorstep({ trouble, onChangePlace }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pick = { label: t('browse.where.pick'), onPress: onChangePlace };
  const inSettings = trouble === 'denied' && Platform.OS !== 'web';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {trouble ? (
        <EmptyState
          icon="location"
          tone="warning"
          title={t(`browse.nowhere.${trouble}.title`)}
          message={t(`browse.nowhere.${trouble}.message`)}
          action={pick}
        >
          <Button
            variant="plain"
            label={t(inSettings ? 'browse.where.settings' : 'common.retry')}
            onPress={() => (inSettings ? Linking.openSettings() : dispatch(positionPicked()))}
          />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.lg } });
