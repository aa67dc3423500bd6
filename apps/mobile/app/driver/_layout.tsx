import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useCashQueue } from '@/hooks/driving/useCashQueue';
import { useCodeQueue } from '@/hooks/driving/useCodeQueue';
import { useLocationSharing } from '@/hooks/driving/useLocationSharing';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function DriverLayout(): ReactElement {
  useCodeQueue();
  useCashQueue();
  useLocationSharing();
  return <ScreenStack />;
}
