export const live = {
  map: {
    label: 'Map of the delivery',
    door: 'Delivery address',
    eta: 'About {{minutes}} min away',
    atShop: 'Still at the supplier’s',
    noPingYet: 'Waiting for the driver’s location',
    updated: 'Location updated {{ago}}',
    stale: 'Last seen {{ago}}. The signal may be weak.',
  },
  inbox: {
    title: 'Notifications',
    unread: 'New',
    emptyTitle: 'Nothing yet',
    emptyMessage: 'News of your orders stays here for 30 days.',
  },
  chat: {
    title: 'Chat',
    titleFor: 'Chat · Order #{{number}}',
    emptyTitle: 'No messages',
    emptyMessage: 'The customer, the supplier and the driver all see what is written here.',
    message: 'Message',
    send: 'Send',
    sending: 'Sending…',
    notSent: 'Not sent',
    sendAgain: 'Send again',
    disconnected: 'You can write again once you are connected.',
    closed: 'This chat is read-only. It closes 24 hours after the order does.',
    codeTitle: 'This has your delivery code in it',
    codeMessage:
      'With the code, the order can be marked delivered before your water arrives. Share it only at your door.',
    sendAnyway: 'Send anyway',
  },
};
