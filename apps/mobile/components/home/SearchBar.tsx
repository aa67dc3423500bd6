import { limits, type SupplierCard } from '@water/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { Column, IconButton, IconTile, Notice, Row } from '@/components/ui';
import { color, framedInput, radius, shadow, size, space } from '@/constants/theme';
import type { Heard, SpeechTrouble } from '@/services/voice/speech';
import { VoiceSheet } from './VoiceSheet';

interface Props {
  text: string;
  onText: (text: string) => void;
  /** The suppliers in view, whose names and brands a voice search expects. */
  cards: SupplierCard[] | undefined;
}

export function SearchBar({ text, onText, cards = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [listening, setListening] = useState(false);
  const [trouble, setTrouble] = useState<SpeechTrouble>();

  useEffect(() => {
    if (!trouble) return;
    // The closing sheet hands the focus back to the microphone first.
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [trouble]);

  const type = (typed: string): void => {
    setTrouble(undefined);
    onText(typed);
  };
  const startListening = (): void => {
    Keyboard.dismiss();
    setTrouble(undefined);
    setListening(true);
  };
  const takeHeard = (heard: Heard): void => {
    setListening(false);
    if ('words' in heard) onText(heard.words);
    else setTrouble(heard.trouble);
  };

  return (
    <Column gap="sm">
      <Row gap="none" style={[styles.bar, focused && styles.focused]}>
        <IconTile name="search" tone="action" />
        <TextInput
          ref={input}
          role="searchbox"
          aria-label={t('browse.search.label')}
          placeholder={t('browse.search.placeholder')}
          placeholderTextColor={color.muted}
          value={text}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxLength={limits.name}
          maxFontSizeMultiplier={2}
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('browse.search.clear')}
            onPress={() => type('')}
          />
        )}
        <IconButton icon="mic" label={t('browse.voice.title')} onPress={startListening} />
      </Row>
      {trouble && (
        <Notice icon="mic-off" message={t(`browse.voice.${trouble}`)} testID="voice-hint" />
      )}
      {listening && (
        <VoiceSheet cards={cards} onHeard={takeHeard} onClose={() => setListening(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: color.card,
    backgroundColor: color.card,
    boxShadow: shadow.raised,
  },
  focused: { borderColor: color.action },
  input: {
    ...framedInput,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: 0,
  },
});
