// The messages between the hall page and its host. Each travels as the JSON text of
// `{type, ...fields}`. docs/hall.md describes the fields.

/** Where the server offers the web form of the page. */
export const PAGE_PATH = '/hall3d/index.html';

export const TO_PAGE = [
  'settings',
  'showHall',
  'showBooth',
  'picture',
  'highlight',
  'goTo',
  'overview',
  'drawTemplates',
  'enterVr',
  'standDetails',
];

export const FROM_PAGE = [
  'ready',
  'drawn',
  'wantPicture',
  'tapStand',
  'loadError',
  'unavailable',
  'place',
  'templatePictures',
  'vr',
  'panelOpened',
  'panelClosed',
  'saveStand',
];

export const encode = (type, fields) => JSON.stringify({type, ...fields});

/** The message in `text` if its type is one of `types`. Browser extensions post to windows too. */
export function decode(text, types) {
  try {
    const message = JSON.parse(text);
    return types.includes(message.type) ? message : undefined;
  } catch {
    return undefined;
  }
}
