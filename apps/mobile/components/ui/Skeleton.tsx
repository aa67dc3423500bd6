import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { color, opacity, radius, size, space } from '@/constants/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_MS = 700;

/** Pulsing cards in the place of content that is on its way. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const { t } = useTranslation();
  const [pulse] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(pulse, {
        toValue,
        duration: PULSE_MS,
        useNativeDriver: Platform.OS !== 'web',
        isInteraction: false,
      });
    const loop = Animated.loop(Animated.sequence([fadeTo(opacity.disabled), fadeTo(1)]));
    loop.start();
    return () => loop.stop();
  }, [pulse]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, { opacity: pulse }]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column gap="sm" grow>
              <View style={[styles.bar, styles.long]} />
              <View style={[styles.bar, styles.short]} />
            </Column>
          </Row>
          <View style={styles.bar} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  tile: {
    width: size.input,
    height: size.input,
    borderRadius: radius.md,
    backgroundColor: color.line,
  },
  bar: { height: space.md, borderRadius: radius.pill, backgroundColor: color.line },
  long: { width: '70%' },
  short: { width: '40%' },
});
