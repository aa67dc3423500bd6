import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { Column, Row, TabHeader, Text } from '@/components/ui';
import { color } from '@/constants/theme';
import { useShortScreen } from '@/hooks/screen/useShortScreen';

function WaterCan(): ReactElement {
  return (
    <Svg aria-hidden width={84} height={126} viewBox="0 0 80 120">
      <Rect x={30} y={0} width={20} height={10} rx={3} fill={color.action} />
      <Path
        d="M33 10h14v8c0 6 29 8 29 24v66a12 12 0 0 1-12 12H16a12 12 0 0 1-12-12V42c0-16 29-18 29-24z"
        fill={color.onBrandMuted}
      />
      <Path
        d="M4 50c12-7 24-7 36 0s24 7 36 0v58a12 12 0 0 1-12 12H16a12 12 0 0 1-12-12z"
        fill={color.brandLight}
      />
      <Path d="M4 64h72M4 106h72" stroke={color.glass} strokeWidth={4} />
      <Path d="M40 71c6 8 10 13 10 18a10 10 0 0 1-20 0c0-5 4-10 10-18z" fill={color.action} />
    </Svg>
  );
}

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation();
  // On a short screen the keyboard needs the room that the picture would take.
  const tall = !useShortScreen();
  return (
    <TabHeader title={t('common.appName')} subtitle={tall ? undefined : t('auth.tagline')}>
      {tall && (
        <Row gap="xl" align="end">
          <Column gap="xs" grow>
            <Text variant="heading" color="onBrand">
              {t('auth.tagline')}
            </Text>
            <Text color="onBrandMuted">{t('auth.promise')}</Text>
          </Column>
          <WaterCan />
        </Row>
      )}
    </TabHeader>
  );
}
