// Pictures come from the host, a few at a time, and only some are kept once they are painted.
const AT_ONCE = 6;
const SPARE = 24;

const keyOf = ({url, size}) => `${size} ${url}`;

/** Only these two kinds of address are read, so the page can be made to call no server. */
async function blobOf(src) {
  if (src.startsWith('blob:')) {
    return (await fetch(src)).blob();
  }
  // The server's policy does not let a `data:` address be fetched.
  const [, base64] = /^data:[^,]*;base64,(.*)$/s.exec(src);
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let n = 0; n < text.length; n++) {
    bytes[n] = text.charCodeAt(n);
  }
  return new Blob([bytes]);
}

/** A bitmap, since its memory can be given back at once, or null for anything unreadable. */
const decoded = src =>
  blobOf(src)
    .then(blob => createImageBitmap(blob))
    .catch(() => null);

export function createPictures({send, onArrival}) {
  const asked = new Set();
  const kept = new Map();
  let needed = new Map();

  function askForMore() {
    for (const [key, picture] of needed) {
      if (asked.size < AT_ONCE && !kept.has(key) && !asked.has(key)) {
        asked.add(key);
        send('wantPicture', picture);
      }
    }
  }

  return {
    /** The image, null if there is none to be had, or undefined while it is not here. */
    get: picture => (picture.url ? kept.get(keyOf(picture)) : null),

    isWaiting: () => asked.size > 0,

    /** Everything that is needed now, the most urgent first. */
    want(pictures) {
      needed = new Map(
        pictures.filter(({url}) => url).map(each => [keyOf(each), each]),
      );
      const spare = [...kept.keys()].filter(key => !needed.has(key));
      for (const key of spare.slice(0, -SPARE)) {
        kept.get(key)?.close();
        kept.delete(key);
      }
      askForMore();
    },

    async receive(message) {
      const key = keyOf(message);
      if (asked.has(key)) {
        kept.set(key, await decoded(message.src));
        asked.delete(key);
        askForMore();
        onArrival();
      }
    },
  };
}
