import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useKeptOrders } from '@/hooks/useKeptOrders';
import { useRatingPrompt } from '@/hooks/useRatingPrompt';
import { useUnansweredOrder } from '@/hooks/useUnansweredOrder';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function CustomerLayout(): ReactElement {
  useKeptOrders();
  useRatingPrompt();
  useUnansweredOrder();
  return <ScreenStack />;
}
