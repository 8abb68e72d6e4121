import {isRightToLeft} from '@exhibition/rules/languages';

const COLOURS = {
  brand: '#2C3D5B',
  text: '#1E2B4F',
  muted: '#5A6478',
  page: '#F4F6FA',
  card: '#FFFFFF',
};

const escape = text =>
  text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);

// A value stands alone on its line, so that copying it takes no punctuation along.
const plainPart = part =>
  typeof part === 'string' ? part : `${part.label}\n${part.value ?? part.url}`;

function htmlPart(part) {
  if (typeof part === 'string') {
    return `<p>${escape(part)}</p>`;
  }
  if (part.value) {
    return `<p><span style="color:${COLOURS.muted}">${escape(part.label)}</span><br>
<code dir="ltr" style="font-size:18px;font-weight:bold;unicode-bidi:isolate">${escape(part.value)}</code></p>`;
  }
  const look = part.quiet
    ? `color:${COLOURS.brand}`
    : `display:inline-block;padding:12px 24px;border-radius:12px;background:${COLOURS.brand};color:${COLOURS.card};font-weight:bold;text-decoration:none`;
  return `<p><a href="${escape(part.url)}" style="${look}">${escape(part.label)}</a></p>`;
}

/**
 * Lays a letter out as text and as HTML. Each of its `parts` is a paragraph (a string),
 * a value to copy (`{label, value}`) or a link (`{label, url, quiet?}`).
 */
export function layOut({language, subject, parts}) {
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
  return {
    subject,
    text: `${parts.map(plainPart).join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="${language}" dir="${direction}">
<body style="margin:0;padding:24px 12px;background:${COLOURS.page};color:${COLOURS.text};font:16px/1.5 sans-serif">
<div dir="${direction}" style="max-width:560px;margin:auto;border-radius:20px;overflow:hidden;background:${COLOURS.card}">
<h1 style="margin:0;padding:24px;font-size:20px;background:${COLOURS.brand};color:${COLOURS.card}">${escape(subject)}</h1>
<div style="padding:8px 24px">
${parts.map(htmlPart).join('\n')}
</div></div></body></html>`,
  };
}
