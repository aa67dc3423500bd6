import { api } from '@water/core';
import { useEffect } from 'react';
import { useAskingToAlert } from '@/hooks/alerts/useAlertPermission';
import { useAnnouncements } from '@/hooks/alerts/useAnnouncements';
import { useSeenOrder } from '@/hooks/alerts/useSeenOrder';
import { request } from '@/services/network/http';
import { showLanguage } from '@/services/account/language';
import { pushGateway } from '@/services/notifications/push-gateway';
import { useGetMeQuery } from '@/store/api/account';
import { followServer } from '@/store/live-updates';
import { useAppDispatch } from '@/hooks/state/useStore';
import { useUser } from '@/hooks/account/useUser';

async function registerForPush(): Promise<void> {
  const pushToken = await pushGateway.register();
  // With no token, screens still update over the socket.
  await request(api.updateMe, { pushToken }, { background: true }).catch(() => undefined);
}

/** All that runs while someone is signed in: the socket, their account's changes, and pushes. */
export function useLiveSession(): void {
  const dispatch = useAppDispatch();
  const { role, language } = useUser();
  useGetMeQuery();
  useAnnouncements(role);
  useAskingToAlert(role);
  useSeenOrder(role);

  useEffect(() => dispatch(followServer()), [dispatch]);
  useEffect(() => void showLanguage(language), [language]);
  useEffect(() => void registerForPush(), []);
}
