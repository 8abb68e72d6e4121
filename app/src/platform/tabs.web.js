const channel = new BroadcastChannel('exhibition');

/** Runs `work` in one tab at a time. Browsers offer locks only on HTTPS and loopback. */
export const withTabLock = (name, work) =>
  navigator.locks ? navigator.locks.request(name, work) : work();

export const tellOtherTabs = (topic, payload) =>
  channel.postMessage({topic, payload});

export function onOtherTab(topic, listener) {
  const receive = ({data}) => data.topic === topic && listener(data.payload);
  channel.addEventListener('message', receive);
  return () => channel.removeEventListener('message', receive);
}
