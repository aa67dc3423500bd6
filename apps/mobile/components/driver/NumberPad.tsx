import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Tappable, Text } from '@/components/ui';
import { color, radius, size } from '@/constants/theme';
import { useShortScreen } from '@/hooks/screen/useShortScreen';
import { haptics } from '@/services/feedback/haptics';

const ROWS = ['123', '456', '789'];

interface Props {
  onDigit: (digit: string) => void;
  onErase: () => void;
  /** The bottom right key. */
  confirm: ReactNode;
}

/** Keys for one thumb: larger than the system keyboard's, and always in the same place. */
export function NumberPad({ onDigit, onErase, confirm }: Props): ReactElement {
  const { t } = useTranslation();
  // On a short screen, full-size keys would push the digits out of view.
  const minHeight = useShortScreen() ? size.input : size.tabBar;
  const key = (label: string, face: ReactElement, press: () => void): ReactElement => (
    <Tappable
      key={label}
      aria-label={label}
      style={[styles.key, { minHeight }]}
      onPress={() => {
        haptics.tap();
        press();
      }}
    >
      {face}
    </Tappable>
  );
  const digitKey = (digit: string): ReactElement =>
    key(
      digit,
      <Text variant="display" maxFontSizeMultiplier={1}>
        {digit}
      </Text>,
      () => onDigit(digit),
    );

  return (
    <>
      {ROWS.map((row) => (
        <Row key={row}>{[...row].map(digitKey)}</Row>
      ))}
      <Row align="fill">
        {key(t('live.code.erase'), <Icon name="backspace-outline" size="lg" />, onErase)}
        {digitKey('0')}
        <Row grow align="fill">
          {confirm}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: color.brandTint,
  },
});
