import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { OrderSheets } from '@/components/shop/orders/OrderSheets';
import { useFreshRatings } from '@/hooks/browsing/useFreshRatings';
import { useFreshBooks } from '@/hooks/shop/useFreshBooks';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function ShopLayout(): ReactElement {
  useFreshRatings();
  useFreshBooks();
  return (
    <OrderSheets>
      <ScreenStack />
    </OrderSheets>
  );
}
