// Notifee's own mock, with a tray that a test can look into.
const mock = require('@notifee/react-native/jest-mock');

const tray = {shown: new Map(), scheduled: new Map()};

module.exports = {
  ...mock,
  __esModule: true,
  tray,
  default: {
    ...mock.default,
    displayNotification: async notification =>
      tray.shown.set(notification.id, notification),
    createTriggerNotification: async (notification, trigger) =>
      tray.scheduled.set(notification.id, {...notification, trigger}),
    getTriggerNotificationIds: async () => [...tray.scheduled.keys()],
    cancelNotification: async id =>
      Object.values(tray).forEach(held => held.delete(id)),
    cancelAllNotifications: async () =>
      Object.values(tray).forEach(held => held.clear()),
  },
};
