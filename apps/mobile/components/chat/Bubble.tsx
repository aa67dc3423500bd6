import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { color, radius, shadow, space } from '@/constants/theme';

interface Props {
  text: string;
  /** Left out on my own messages. */
  sender?: string;
  note: string;
}

export function Bubble({ text, sender, note }: Props): ReactElement {
  const mine = sender === undefined;
  return (
    <View style={[styles.bubble, mine ? styles.mine : styles.theirs]} testID="message">
      {!mine && (
        <Text variant="label" color="brand">
          {sender}
        </Text>
      )}
      <Text color={mine ? 'onBrand' : 'ink'} selectable>
        {text}
      </Text>
      <Text variant="caption" color={mine ? 'onBrandMuted' : 'muted'} align="right">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: color.brand },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: color.card,
    boxShadow: shadow.card,
  },
});
