import {isHttpsLink, tidyLink} from './links.js';

// The host is ASCII, so that no look-alike letter passes for another site. A path ends where
// Japanese, which has no spaces, or a direction mark begins.
const CANDIDATE =
  /(^|[^\w@./-])((?:https:\/\/|www\.)[\w.:@-]+(?:[/?#][!#-;=?-~\u00c0-\u05ff\u0621-\u06ff]*)?)/gi;

const count = (text, character) => text.split(character).length - 1;

/** Leaves out the punctuation of the sentence around a link. */
function trimmed(candidate) {
  let end = candidate.length;
  let unopened = count(candidate, ')') - count(candidate, '(');
  while (
    /[.,:;!?'\]]/.test(candidate[end - 1]) ||
    (candidate[end - 1] === ')' && unopened-- > 0)
  ) {
    end -= 1;
  }
  return candidate.slice(0, end);
}

/** A message as `[{text, url?}]`. Only `https` addresses, and those starting `www.`, get a `url`. */
export function splitLinks(text) {
  const parts = [];
  let position = 0;
  for (const {1: before, 2: candidate, index} of text.matchAll(CANDIDATE)) {
    const link = trimmed(candidate);
    const url = tidyLink(link);
    if (isHttpsLink(url)) {
      const start = index + before.length;
      parts.push({text: text.slice(position, start)}, {text: link, url});
      position = start + link.length;
    }
  }
  return [...parts, {text: text.slice(position)}].filter(part => part.text);
}
