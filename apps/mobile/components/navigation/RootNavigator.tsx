import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { InvitationPrompt } from '@/components/auth/InvitationPrompt';
import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLiveSession } from '@/hooks/useLiveSession';
import { useStartUp } from '@/hooks/useStartUp';
import { useAppSelector } from '@/hooks/useStore';
import { ScreenStack } from './ScreenStack';

function LiveSession(): ReactElement | null {
  useLiveSession();
  return null;
}

/** A link to a group that is closed to this user falls back to `index`, which leads home. */
export function RootNavigator(): ReactElement | null {
  const ready = useStartUp();
  const user = useAppSelector((state) => state.session.user);
  if (!ready) return null;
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
    <>
      <ScreenStack>
        <Stack.Screen name="index" />
        {Object.entries(groups).map(([name, open]) => (
          <Stack.Protected key={name} guard={open}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </ScreenStack>
      {user && <LiveSession key={user.id} />}
      {role && <InvitationPrompt />}
      <DialogHost />
      <ToastHost />
    </>
  );
}
