import type { Language, SupplierCard } from '@water/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { LANGUAGE_OPTIONS } from '@/components/LanguageSwitch';
import { Button, ChoiceGroup, Column, IconTile, Sheet, Text } from '@/components/ui';
import { color, radius, size, space } from '@/constants/theme';
import { currentLanguage } from '@/services/account/language';
import { listen, LISTEN_MS, type Heard, type Listening } from '@/services/voice/speech';

/** Apple's advice for contextual strings. */
const MOST_EXPECTED = 100;
const COMMON_BRANDS = ['Bisleri', 'Kinley', 'Aquafina', 'Bailley'];

interface Props {
  cards: SupplierCard[];
  onHeard: (heard: Heard) => void;
  onClose: () => void;
}

/** Listens from the moment it is mounted, and afresh when the language is switched. */
export function VoiceSheet({ cards, onHeard, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useState<Language>(currentLanguage);
  // Null until the microphone is on.
  const [words, setWords] = useState<string | null>(null);
  const [expected] = useState(() => {
    const names = cards.flatMap(({ brands, name }) => [...brands, name]);
    return [...new Set([...COMMON_BRANDS, ...names])].slice(0, MOST_EXPECTED);
  });
  const run = useRef<Listening>(null);
  const onEnd = useLatestCallback(onHeard);

  useEffect(() => {
    const onStart = (): void => setWords('');
    run.current = listen({ language, expected, onStart, onWords: setWords, onEnd });
    return run.current.cancel;
  }, [language, expected, onEnd]);

  const switchTo = (chosen: Language): void => {
    if (chosen !== language) setWords(null);
    setLanguage(chosen);
  };
  const prompt = t(words === null ? 'browse.voice.starting' : 'browse.voice.listening');
  return (
    <Sheet open title={t('browse.voice.title')} onClose={onClose}>
      <Column align="center">
        <IconTile name="mic" tone={words === null ? 'neutral' : 'info'} large />
        <Column gap="none" align="center">
          <Text variant="price" align="center" aria-live="polite">
            {words || prompt}
          </Text>
          <Text variant="small" color="muted" align="center">
            {t('browse.voice.example')}
          </Text>
        </Column>
        <View style={styles.track}>{words !== null && <TimeLeft />}</View>
        <ChoiceGroup
          variant="chips"
          label={t('common.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={switchTo}
        />
      </Column>
      <Button label={t('browse.voice.finish')} onPress={() => run.current?.finish()} />
    </Sheet>
  );
}

function TimeLeft(): ReactElement {
  const [left] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const drain = Animated.timing(left, {
      toValue: 0,
      duration: LISTEN_MS,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    drain.start();
    return () => drain.stop();
  }, [left]);
  return <Animated.View style={[styles.left, { transform: [{ scaleX: left }] }]} />;
}

const styles = StyleSheet.create({
  track: {
    width: size.map,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.line,
  },
  left: { flex: 1, borderRadius: radius.pill, backgroundColor: color.brand },
});
