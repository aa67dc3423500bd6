import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { router, type Href } from 'expo-router';
import { use } from 'react';

/** Switches to a tab from another, or from a stacked screen, which then closes. */
export function useOpenTab(tab: Href): () => void {
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  return () => (inTabs ? router.navigate(tab) : router.dismissTo(tab));
}
