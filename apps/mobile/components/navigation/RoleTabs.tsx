import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsFocused } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, size, space, typeScale } from '@/constants/theme';
import { haptics } from '@/services/feedback/haptics';

interface Tab {
  name: string;
  title: string;
  icon: 'water' | 'cart' | 'receipt' | 'person' | 'cube' | 'storefront' | 'bicycle' | 'archive';
  badge?: number;
}

/** A browser keeps a covered tab's controls within the keyboard's reach unless it is hidden. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <View style={covered ? styles.covered : styles.scene}>{children}</View>;
}

export function RoleTabs({ tabs }: { tabs: Tab[] }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      // A browser's Back retraces each step; Android's leads to the first tab.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenListeners={{ tabPress: haptics.tap }}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarActiveTintColor: color.brand,
        tabBarInactiveTintColor: color.muted,
        // The bar's height is fixed, as in the platforms' own, so larger labels would be cut off.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: size.tabBar + bottom }],
      }}
    >
      {tabs.map(({ name, title, icon, badge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: badge || undefined,
            // A browser names a tab by what it shows, badge included, as voice control needs.
            tabBarAccessibilityLabel: Platform.select({
              native: badge ? t('common.withCount', { label: title, number: badge }) : title,
            }),
            tabBarIcon: ({ focused, color: ink }) => (
              <Ionicons
                aria-hidden
                name={focused ? icon : `${icon}-outline`}
                size={size.iconLg}
                color={ink}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { display: 'none' },
  bar: { paddingTop: space.xs, borderTopColor: color.line, backgroundColor: color.card },
  label: typeScale.caption,
  badge: { ...typeScale.caption, color: color.brand, backgroundColor: color.action },
});
