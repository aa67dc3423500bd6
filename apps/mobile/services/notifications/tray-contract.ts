import type { NotificationRule } from '@water/core';

export interface TrayNotice {
  /** A later notice with the same key takes its place. */
  key: string;
  title: string;
  detail: string;
  urgency: NotificationRule['urgency'];
  /** The screen that a tap opens. */
  href: string;
}

/** `blocked` is a refusal that only the device's settings can undo. */
export type TrayPermission = 'granted' | 'denied' | 'blocked' | 'unsupported';

/** The system's own notifications, raised on the device itself. */
export interface Tray {
  permission(): Promise<TrayPermission>;
  askPermission(): Promise<void>;
  /** False where the user's settings would hide it. */
  raise(notice: TrayNotice): Promise<boolean>;
  /** Has the system raise it again every minute or two, even if the app is put to sleep. */
  remind(notice: TrayNotice): Promise<void>;
  /** Takes away one notice's reminders, or with no key empties the tray. */
  stopReminders(key?: string): Promise<void>;
  /** Also gives the tap that started the app. */
  onTap(handler: (href: string) => void): () => void;
}
