// Pictures come from the host, a few at a time, and only some are kept once they are painted.
const AT_ONCE = 6;
const SPARE = 24;

const keyOf = ({url, size}) => `${size} ${url}`;

async function decoded(src) {
  // The page loads nothing from an address, so it can be made to call none.
  if (!/^(data|blob):/.test(src)) {
    return null;
  }
  const image = Object.assign(new Image(), {src});
  return image.decode().then(
    () => image,
    () => null,
  );
}

export function createPictures({send, onArrival}) {
  const asked = new Set();
  const kept = new Map();

  return {
    /** The image, null if there is none to be had, or undefined while it is not here. */
    get: picture => (picture.url ? kept.get(keyOf(picture)) : null),

    isWaiting: () => asked.size > 0,

    /** Everything that is needed now, the most urgent first. */
    want(pictures) {
      const needed = new Set();
      for (const picture of pictures.filter(({url}) => url)) {
        const key = keyOf(picture);
        needed.add(key);
        if (!kept.has(key) && !asked.has(key) && asked.size < AT_ONCE) {
          asked.add(key);
          send('wantPicture', picture);
        }
      }
      const spare = [...kept.keys()].filter(key => !needed.has(key));
      spare.slice(0, -SPARE).forEach(key => kept.delete(key));
    },

    async receive(message) {
      const key = keyOf(message);
      if (asked.has(key)) {
        kept.set(key, await decoded(message.src));
        asked.delete(key);
        onArrival();
      }
    },
  };
}
