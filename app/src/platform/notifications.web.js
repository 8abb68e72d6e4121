// A browser notifies only while a tab is open. Safari on iOS has no Notification at all.
const {Notification} = window;

// A longer delay overflows and fires at once.
const LONGEST_TIMER = 2 ** 31 - 1;

const shown = new Map();
const timers = new Map();

function open(path) {
  window.focus();
  window.history.pushState(null, '', path);
  window.dispatchEvent(new window.PopStateEvent('popstate'));
}

function cancel(id) {
  clearTimeout(timers.get(id));
  shown.get(id)?.close();
  timers.delete(id);
  shown.delete(id);
}

export const notifications = {
  isAllowed: async () => Notification?.permission === 'granted',
  ask: async () => (await Notification?.requestPermission()) === 'granted',
  openSettings: undefined,

  async show({id, title, body, path}) {
    // The tag makes several tabs show one notification between them.
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () => {
      notification.close();
      open(path);
    };
    shown.set(id, notification);
  },

  async schedule(notification, at) {
    const {id} = notification;
    const delay = at - Date.now();
    clearTimeout(timers.get(id));
    if (delay <= LONGEST_TIMER) {
      const fire = () => {
        timers.delete(id);
        notifications.show(notification).catch(() => {});
      };
      timers.set(id, setTimeout(fire, delay));
    }
  },

  scheduledIds: async () => [...timers.keys()],
  cancel: async id => cancel(id),
  cancelAll: async () => [...timers.keys(), ...shown.keys()].forEach(cancel),
};
