import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, tones } from '@/constants/theme';
import { useOnline } from '@/hooks/live/useOnline';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="alert" style={styles.banner} testID="offline-banner">
      <Icon name="cloud-offline" size="sm" color="warning" />
      <Text variant="label" color="warning">
        {t('common.offline')}
      </Text>
      <Text variant="small" color="warning" grow>
        {t('common.offlineHint')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: tones.warning.fill,
  },
});
