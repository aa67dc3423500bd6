import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { OrderSheets } from '@/components/shop/orders/OrderSheets';
import { useFreshRatings } from '@/hooks/useFreshRatings';
import { useOrderAlarm } from '@/hooks/useOrderAlarm';
import { useWorkload } from '@/hooks/useWorkload';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function ShopLayout(): ReactElement {
  useOrderAlarm(useWorkload().currentData?.toDo);
  useFreshRatings();
  return (
    <OrderSheets>
      <ScreenStack />
    </OrderSheets>
  );
}
