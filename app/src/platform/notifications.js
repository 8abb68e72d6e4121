// A notification is `{id, title, body, path, channel: {id, name}}`. Tapping it opens `path`.
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {LINK_PREFIX} from './links';

async function openTapped({type, detail}) {
  if (type === EventType.PRESS) {
    await Linking.openURL(LINK_PREFIX + detail.notification.data.path.slice(1));
  }
}
notifee.onForegroundEvent(openTapped);
notifee.onBackgroundEvent(openTapped);

// On Android, Notifee reads titles and bodies as HTML.
const asText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

const toNative = async ({id, title, body, path, channel}) => ({
  id,
  title: asText(title),
  body: asText(body),
  data: {path},
  android: {
    channelId: await notifee.createChannel({
      ...channel,
      importance: AndroidImportance.HIGH,
    }),
    smallIcon: 'launch_mark',
    pressAction: {id: 'default'},
  },
  ios: {sound: 'default'},
});

const allows = ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const notifications = {
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  ask: async () => allows(await notifee.requestPermission()),
  // Notifee's own call for this does nothing on iOS.
  openSettings: () => Linking.openSettings(),

  show: async notification =>
    notifee.displayNotification(await toNative(notification)),

  /** `at` is a future time on the device's clock. It fires with the app closed too. */
  schedule: async (notification, at) =>
    notifee.createTriggerNotification(await toNative(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Wakes a dozing phone without the special permission that an exact alarm needs.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    }),

  scheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};
