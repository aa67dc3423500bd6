import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function ShopLayout(): ReactElement {
  return <ScreenStack />;
}
