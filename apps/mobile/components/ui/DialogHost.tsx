import { limits } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { color, radius, shadow, size, space } from '@/constants/theme';
import { useObservable } from '@/hooks/state/useObservable';
import { openDialogs, type OpenDialog } from '@/services/feedback/dialogs';
import { AboveKeyboard } from './AboveKeyboard';
import { Button } from './Button';
import { ChoiceGroup } from './ChoiceGroup';
import { Column } from './Layout';
import { Text } from './Text';
import { TextField } from './TextField';
import { TopLayer } from './TopLayer';

/** Draws what `confirm`, `choose` and `askReason` ask. Mounted once, at the root. */
export function DialogHost(): ReactElement | null {
  const [dialog] = useObservable(openDialogs);
  return dialog ? <Dialog key={dialog.id} dialog={dialog} /> : null;
}

function Dialog({ dialog }: { dialog: OpenDialog }): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string>();
  const cancel = (): void => dialog.answer(null);
  const edit = (text: string): void => {
    setReason(text);
    setError(undefined);
  };
  const submit = (): void => {
    if (dialog.needsReason && !reason.trim()) setError(t('common.reasonNeeded'));
    else dialog.answer(reason.trim());
  };

  return (
    <TopLayer label={dialog.title} onBack={cancel}>
      <AboveKeyboard style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={styles.dialog}>
            <Column gap="xs">
              <Text variant="heading">{dialog.title}</Text>
              {dialog.message ? <Text color="muted">{dialog.message}</Text> : null}
            </Column>
            {dialog.suggestions && (
              <ChoiceGroup
                variant="chips"
                label={t('common.commonReasons')}
                options={dialog.suggestions.map((text) => ({ value: text, label: text }))}
                value={reason}
                onChange={edit}
              />
            )}
            {dialog.needsReason && (
              <TextField
                multiline
                label={dialog.fieldLabel ?? t('common.reason')}
                maxLength={limits.line}
                value={reason}
                error={error}
                onChangeText={edit}
              />
            )}
            <Column gap="xs">
              {'choices' in dialog ? (
                Object.entries(dialog.choices).map(([choice, label], index) => (
                  <Button
                    key={choice}
                    variant={index === 0 ? 'main' : 'outline'}
                    label={label}
                    onPress={() => dialog.answer(choice)}
                  />
                ))
              ) : (
                <Button
                  variant={dialog.destructive ? 'danger' : 'main'}
                  label={dialog.confirmLabel}
                  onPress={submit}
                />
              )}
              <Button
                variant="plain"
                label={dialog.cancelLabel ?? t('common.notNow')}
                onPress={cancel}
              />
            </Column>
          </View>
        </ScrollView>
      </AboveKeyboard>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: size.column - space.huge * 2,
    gap: space.lg,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.section,
    backgroundColor: color.card,
    boxShadow: shadow.raised,
  },
});
