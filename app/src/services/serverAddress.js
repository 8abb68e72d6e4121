const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function parse(text) {
  try {
    return new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return undefined;
  }
}

/** Reads a typed or linked address. Gives `{origin}`, or `{problem}` with the field's code. */
export function readServerAddress(text) {
  const url = parse(text.trim());
  // "https://our-show.example@elsewhere.example" is made to be misread.
  if (!url?.hostname || url.username || url.password) {
    return {problem: 'server_address'};
  }
  const isPrivate =
    url.protocol === 'https:' ||
    (url.protocol === 'http:' && LOOPBACK.test(url.hostname));
  return isPrivate ? {origin: url.origin} : {problem: 'server_not_https'};
}

export const hostOf = origin => new URL(origin).host;
