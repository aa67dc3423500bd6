import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Role } from '@water/core';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useInFront } from '@/hooks/screen/useInFront';
import { useObservable } from '@/hooks/state/useObservable';
import { pushGateway } from '@/services/notifications/push-gateway';
import type { TrayPermission } from '@/services/notifications/tray-contract';
import { observable } from '@/utils/observable';

/** Android 13 reports "denied" before it has ever asked, so the app must remember. */
const ASKED = 'alerts-asked';

const permission = observable<TrayPermission | undefined>(undefined);

export async function askToAlert(): Promise<void> {
  await AsyncStorage.setItem(ASKED, 'yes');
  await pushGateway.askPermission();
  permission.set(await pushGateway.permission());
}

async function check(matters: boolean): Promise<void> {
  const now = await pushGateway.permission();
  if (matters && now === 'denied' && !(await AsyncStorage.getItem(ASKED))) await askToAlert();
  else permission.set(now);
}

/** Asks once: a team's member at the start, a customer on first opening an order. */
export function useAskingToAlert(role: Role): void {
  const onOrder = usePathname().startsWith('/order/');
  const matters = role === 'supplier_staff' || role === 'driver' || onOrder;
  const inFront = useInFront();
  useEffect(() => {
    if (inFront) void check(matters);
  }, [inFront, matters]);
}

/** Undefined until the phone has answered. */
export function useAlertPermission(): TrayPermission | undefined {
  return useObservable(permission);
}
