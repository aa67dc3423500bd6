import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { color, radius, size } from '@/constants/theme';

/** Spoken as one phrase, digit by digit: "0, 0, 4, 2" and never "forty-two". */
export function CodeDigits({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const digits = [...code];
  return (
    <Row
      accessible
      role="img"
      aria-label={t('checkout.code.spoken', { digits: digits.join(', ') })}
      justify="center"
      testID="delivery-code"
    >
      {digits.map((digit, place) => (
        <View key={place} style={styles.tile}>
          <Text variant="code" color="brand" align="center" maxFontSizeMultiplier={1.5}>
            {digit}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    maxWidth: size.emblem,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: color.brand,
    backgroundColor: color.brandTint,
  },
});
