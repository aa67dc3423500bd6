import { api, type Notification } from '@water/core';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { request } from '@/services/network/http';
import { showLanguage } from '@/services/account/language';
import { pushGateway } from '@/services/notifications/push-gateway';
import { toast } from '@/services/feedback/toast';
import { useGetMeQuery } from '@/store/api/account';
import { followServer } from '@/store/live-updates';
import { describeNotification, notificationHref } from '@/utils/notifications';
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
  const pathname = usePathname();
  useGetMeQuery();

  const announce = useLatestCallback((notification: Notification) => {
    const target = notificationHref(notification, role) ?? '/inbox';
    if (notification.kind === 'chat_message' && pathname === target) return;
    const { title, detail } = describeNotification(notification);
    toast.info(title, { detail, onPress: () => router.navigate(target) });
  });

  useEffect(() => dispatch(followServer()), [dispatch]);
  useEffect(() => void showLanguage(language), [language]);
  useEffect(() => {
    void registerForPush();
    return pushGateway.onMessage(announce);
  }, [announce]);
}
