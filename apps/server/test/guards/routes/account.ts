import { type Rows, signedIn } from '../row';

export const accountRows = {
  getMe: { who: signedIn },
  updateMe: {
    who: signedIn,
    input: () => ({ name: 'Asha', language: 'en', notifyChat: true, pushToken: 'token' }),
  },
  listNotifications: { who: signedIn },
  markNotificationsRead: { who: signedIn },
} satisfies Rows;
