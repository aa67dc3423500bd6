import { Image, type ImageSource } from 'expo-image';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, Text } from '@/components/ui';
import { color } from '@/constants/theme';
import { privateSource } from '@/services/files/paper-photos';

/** Fills its parent. Memoised, since on the web every render of the image fetches it again. */
export const PrivateImage = memo(function PrivateImage({
  url,
  label,
}: {
  /** A path on the server that needs the user's token. */
  url: string;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const [source, setSource] = useState<ImageSource | 'loading' | 'failed'>('loading');
  const loading = source === 'loading';
  useEffect(() => {
    if (loading) privateSource(url).then(setSource, () => setSource('failed'));
  }, [loading, url]);

  if (loading) return <ActivityIndicator aria-label={t('common.loading')} color={color.brand} />;
  if (source === 'failed') {
    return (
      <>
        <Text color="muted" align="center">
          {t('approval.photo.notShown')}
        </Text>
        <Button
          compact
          variant="outline"
          label={t('common.retry')}
          onPress={() => setSource('loading')}
        />
      </>
    );
  }
  return (
    <Image
      testID="paper-image"
      accessibilityLabel={label}
      source={source}
      cachePolicy="none"
      contentFit="contain"
      onError={() => setSource('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
});
