import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { onSignOut } from '@/services/account/sign-out';
import { ALARM_PATTERN } from '@/services/feedback/haptics';
import type { Tray, TrayNotice } from './tray-contract';

type Urgency = TrayNotice['urgency'];

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;
/** Bundled by the plugin in `app.config.ts`. */
const CHIME = 'chime.wav';
/** All within the 10 minutes that a UPI order lives. */
const REMINDER_SECONDS = [60, 120, 240, 360, 480];

const CHANNELS = {
  alarm: { importance: AndroidImportance.MAX, sound: CHIME, vibrationPattern: ALARM_PATTERN },
  update: { importance: AndroidImportance.HIGH },
  news: { importance: AndroidImportance.LOW },
};
const SOUNDS: Record<Urgency, string | boolean> = { alarm: CHIME, update: true, news: false };

// Asked only when the system counts the app as in front, as it does for a moment after leaving it.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Makes Android's channel or renames it, and says whether the user has left it on. */
async function openChannel(urgency: Urgency): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const name = t(`live.alerts.channels.${urgency}`);
  const channel = await Notifications.setNotificationChannelAsync(urgency, {
    name,
    ...CHANNELS[urgency],
  });
  return channel?.importance !== AndroidImportance.NONE;
}

function contentOf(notice: TrayNotice): Notifications.NotificationContentInput {
  const { title, detail, urgency, href } = notice;
  return { title, body: detail, sound: SOUNDS[urgency], data: { href } };
}

const reminderId = (key: string, seconds: number): string => `${key} after ${seconds}`;

export const tray: Tray = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return (await openChannel('alarm')) ? 'granted' : 'blocked';
    return canAskAgain ? 'denied' : 'blocked';
  },

  async askPermission() {
    // Android 13 asks only for an app that has a channel.
    await openChannel('alarm');
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async raise(notice) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted || !(await openChannel(notice.urgency))) return false;
    await Notifications.scheduleNotificationAsync({
      identifier: notice.key,
      content: contentOf(notice),
      trigger: Platform.OS === 'android' ? { channelId: notice.urgency } : null,
    });
    return true;
  },

  async remind(notice) {
    await Promise.all(
      REMINDER_SECONDS.map((seconds) =>
        Notifications.scheduleNotificationAsync({
          identifier: reminderId(notice.key, seconds),
          content: contentOf(notice),
          trigger: {
            type: SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds,
            channelId: notice.urgency,
          },
        }),
      ),
    );
  },

  async stopReminders(key) {
    await Promise.all(
      key
        ? REMINDER_SECONDS.flatMap((seconds) => [
            Notifications.cancelScheduledNotificationAsync(reminderId(key, seconds)),
            Notifications.dismissNotificationAsync(reminderId(key, seconds)),
          ])
        : [
            Notifications.cancelAllScheduledNotificationsAsync(),
            Notifications.dismissAllNotificationsAsync(),
          ],
    );
  },

  onTap(handler) {
    const open = (tap: Notifications.NotificationResponse | null): void => {
      const href = tap?.notification.request.content.data?.href;
      if (typeof href !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(href);
    };
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },
};

// They name people, and lead to screens that the next user of this phone cannot open.
onSignOut(() => tray.stopReminders());
