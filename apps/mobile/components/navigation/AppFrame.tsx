import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { color, shadow, size } from '@/constants/theme';

/** Fills a phone; in a wide browser, holds the app in a phone-width column. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: color.brandTint },
  column: {
    flex: 1,
    width: '100%',
    backgroundColor: color.ground,
    ...Platform.select({
      web: { maxWidth: size.column, overflow: 'hidden', boxShadow: shadow.raised },
    }),
  },
});
