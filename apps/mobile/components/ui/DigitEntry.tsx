import { compactDigits } from '@water/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { color, radius, size, space, typeScale } from '@/constants/theme';

interface Props {
  label: string;
  digits: number;
  value: string;
  onChange: (value: string) => void;
  onFilled?: (value: string) => unknown;
  invalid?: boolean;
  /** The screen has its own keys: large boxes, and no system keyboard. */
  besidePad?: boolean;
}

export function DigitEntry({
  label,
  digits,
  value,
  onChange,
  onFilled,
  invalid,
  besidePad,
}: Props): ReactElement {
  const boxes = useRef<OtpInputRef>(null);
  useEffect(() => boxes.current?.setValue(value), [value]);

  const accept = (typed: string): void => {
    const next = compactDigits(typed).replace(/\D/g, '').slice(0, digits);
    if (next === value) return;
    onChange(next);
    if (next.length === digits) onFilled?.(next);
  };

  return (
    <OtpInput
      ref={boxes}
      numberOfDigits={digits}
      hideStick
      focusColor={color.brand}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      // The library's own handler drops Devanagari digits, and its length limit cuts "123 456".
      textInputProps={{
        'aria-label': label,
        value,
        maxLength: undefined,
        onChangeText: accept,
        ...(besidePad && { inputMode: 'none', showSoftInputOnFocus: false }),
      }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: StyleSheet.flatten([
          styles.box,
          besidePad && styles.largeBox,
          invalid && styles.invalid,
        ]),
        focusedPinCodeContainerStyle: styles.focused,
        pinCodeTextStyle: StyleSheet.flatten([styles.digit, besidePad && typeScale.display]),
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.sm },
  box: {
    flex: 1,
    maxWidth: size.digit,
    height: size.digit,
    borderRadius: radius.md,
    borderColor: color.outline,
    backgroundColor: color.card,
  },
  largeBox: { maxWidth: size.tabBar, height: size.tabBar, borderRadius: radius.card },
  focused: { borderWidth: size.border },
  invalid: { borderColor: color.danger },
  digit: { ...typeScale.title, color: color.brand },
});
