import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useCashQueue } from '@/hooks/useCashQueue';
import { useCodeQueue } from '@/hooks/useCodeQueue';
import { useLocationSharing } from '@/hooks/useLocationSharing';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function DriverLayout(): ReactElement {
  useCodeQueue();
  useCashQueue();
  useLocationSharing();
  return <ScreenStack />;
}
