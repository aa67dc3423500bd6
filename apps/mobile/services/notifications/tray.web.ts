import type { Tray } from './tray-contract';

const nothing = async (): Promise<void> => undefined;

/** A hidden tab shows nothing, so what is urgent goes by SMS. */
export const tray: Tray = {
  permission: async () => 'unsupported',
  askPermission: nothing,
  raise: async () => false,
  remind: nothing,
  stopReminders: nothing,
  onTap: () => () => undefined,
};
