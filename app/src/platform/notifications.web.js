// A browser notifies only while a tab is open. Safari on iOS has Notification only once
// the app is on the home screen.
const {Notification} = window;
const {serviceWorker} = window.navigator;

// A longer delay overflows and fires at once.
const LONGEST_TIMER = 2 ** 31 - 1;

const ICON = '/icons/192.png';

const shown = new Map();
const timers = new Map();

function open(path) {
  window.focus();
  window.history.pushState(null, '', path);
  window.dispatchEvent(new window.PopStateEvent('popstate'));
}

serviceWorker?.addEventListener('message', ({data}) => open(data.path));

function showInPage({id, title, body, path}) {
  // The tag makes several tabs show one notification between them.
  const notification = new Notification(title, {body, tag: id, icon: ICON});
  notification.onclick = () => {
    notification.close();
    open(path);
  };
  return notification;
}

async function showThroughWorker({id, title, body, path}) {
  const worker = await serviceWorker.getRegistration();
  await worker.showNotification(title, {
    body,
    tag: id,
    icon: ICON,
    data: {path},
  });
  const [notification] = await worker.getNotifications({tag: id});
  return notification;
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

  async show(content) {
    try {
      shown.set(content.id, showInPage(content));
    } catch {
      // Phone browsers let only a service worker notify.
      shown.set(content.id, await showThroughWorker(content));
    }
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

  async cancelAll() {
    [...timers.keys(), ...shown.keys()].forEach(cancel);
    // The worker's notifications outlast the page that made them.
    const worker = await serviceWorker?.getRegistration();
    (await worker?.getNotifications())?.forEach(left => left.close());
  },
};
