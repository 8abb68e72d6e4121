import {checked, limited, tidied} from './schema.js';
import {tidyText} from './text.js';

const LINK_LENGTH = 500;

// `example.com:8443` is a host and a port, not a scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+([/?#]|$))/i;

// No `user@` part, which is how a link pretends to lead somewhere else.
const HTTPS_LINK =
  /^https:\/\/([a-z\d\u00a1-\uffff-]+\.)+[a-z\u00a1-\uffff][a-z\d\u00a1-\uffff-]+(:\d{1,5})?([/?#].*)?$/i;

/** A link as it is stored: a bare domain gets `https://`. */
export function tidyLink(typed) {
  const link = tidyText(typed);
  return link === '' || SCHEME.test(link)
    ? link.replace(/^https:/i, 'https:')
    : `https://${link}`;
}

export const isHttpsLink = link =>
  HTTPS_LINK.test(link) && !/[\s\\]/.test(link);

export const httpsLink = () =>
  checked(limited(tidied(tidyLink), LINK_LENGTH), 'link', isHttpsLink);
