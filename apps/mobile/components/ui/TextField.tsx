import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { color, framedInput, radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, where a placeholder and icon say enough. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Fixed text before the input, such as `+91` or `₹`. */
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon name={icon} color="muted" />}
        {prefix ? <Text variant="strong">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={color.muted}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.input,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: size.hairline,
    borderColor: color.outline,
    backgroundColor: color.card,
  },
  focused: { borderColor: color.brand, boxShadow: `0 0 0 ${size.hairline}px ${color.brand}` },
  invalid: { borderColor: color.danger },
  input: {
    ...framedInput,
    minHeight: size.input - size.border,
    padding: 0,
  },
  multiline: { minHeight: size.textArea, paddingVertical: space.sm, textAlignVertical: 'top' },
});
