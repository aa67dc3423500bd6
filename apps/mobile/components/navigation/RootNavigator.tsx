import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { InvitationPrompt } from '@/components/auth/InvitationPrompt';
import { Outbox } from '@/components/driver/Outbox';
import { AlertBars } from '@/components/shop/orders/AlertBars';
import { ScreenBanner } from '@/components/ui';
import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useKeepSupplierLink } from '@/hooks/browsing/useSupplierLink';
import { useLiveSession } from '@/hooks/live/useLiveSession';
import { useOrderAlarm } from '@/hooks/shop/useOrderAlarm';
import { useOrderChime } from '@/hooks/shop/useOrderChime';
import { useStayAwake } from '@/hooks/alerts/useStayAwake';
import { useStartUp } from '@/hooks/account/useStartUp';
import { useOutdated } from '@/hooks/account/useOutdated';
import { useAppSelector } from '@/hooks/state/useStore';
import { useWorkload } from '@/hooks/shop/useWorkload';
import { ScreenStack } from './ScreenStack';
import { UpdateScreen } from './UpdateScreen';

function LiveSession(): ReactElement | null {
  useLiveSession();
  return null;
}

function OrderAlarm(): ReactElement | null {
  const toDo = useWorkload().currentData?.toDo;
  useOrderAlarm(toDo);
  useOrderChime(toDo);
  useStayAwake();
  return null;
}

/** A link to a group that is closed to this user falls back to `index`, which leads home. */
export function RootNavigator(): ReactElement | null {
  const ready = useStartUp();
  const user = useAppSelector((state) => state.session.user);
  const outdated = useOutdated();
  useKeepSupplierLink(ready, Boolean(user?.name));
  if (!ready) return null;
  if (outdated) return <UpdateScreen />;
  const role = user?.name || user?.role === 'admin' ? user.role : undefined;
  const groups = {
    '(auth)': !user,
    name: user !== null && !role,
    '(customer)': role === 'customer',
    shop: role === 'supplier_staff',
    driver: role === 'driver',
    '(shared)': role !== undefined,
    'back-office': role === 'admin',
  };
  return (
    <ScreenBanner value={groups.shop ? AlertBars : undefined}>
      <ScreenStack>
        <Stack.Screen name="index" />
        {Object.entries(groups).map(([name, open]) => (
          <Stack.Protected key={name} guard={open}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </ScreenStack>
      {user && <LiveSession key={user.id} />}
      {groups.shop && <OrderAlarm />}
      {user && <Outbox key={`outbox ${user.id}`} />}
      {role && <InvitationPrompt />}
      <DialogHost />
      <ToastHost />
    </ScreenBanner>
  );
}
