import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { color } from '@/constants/theme';

const screenOptions = { headerShown: false, contentStyle: { backgroundColor: color.ground } };

/** A stack whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  return <Stack screenOptions={screenOptions}>{children}</Stack>;
}
