import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useLocationSharing } from '@/hooks/driving/useLocationSharing';
import { useClosedTasks } from '@/hooks/driving/useTasks';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function DriverLayout(): ReactElement {
  useClosedTasks();
  useLocationSharing();
  return <ScreenStack />;
}
