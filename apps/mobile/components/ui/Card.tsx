import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, radius, space, type Space } from '@/constants/theme';
import { Tappable } from './Tappable';

interface Props {
  children: ReactNode;
  gap?: Space;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  /** Controls under a tappable card's content. */
  actions?: ReactNode;
  testID?: string;
}

export function Card({ children, gap = 'md', onPress, actions, testID }: Props): ReactElement {
  const body = [styles.body, { gap: space[gap] }];
  return (
    <View style={styles.card} testID={testID}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={body}>
          {children}
        </Tappable>
      ) : (
        <View style={body}>{children}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: cardSurface,
  body: { padding: space.lg, borderRadius: radius.card },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
});
