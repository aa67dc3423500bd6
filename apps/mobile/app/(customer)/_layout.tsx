import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useOpenSupplierLink } from '@/hooks/browsing/useSupplierLink';
import { useKeptOrders } from '@/hooks/my-orders/useKeptOrders';
import { useRatingPrompt } from '@/hooks/my-orders/useRatingPrompt';
import { useUnansweredOrder } from '@/hooks/checkout/useUnansweredOrder';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function CustomerLayout(): ReactElement {
  useKeptOrders();
  useOpenSupplierLink();
  useRatingPrompt();
  useUnansweredOrder();
  return <ScreenStack />;
}
