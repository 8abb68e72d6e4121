/* global btoa */
// More arguments than this in one call could overflow the stack.
const BYTES_AT_ONCE = 8192;

/** The contents of an ArrayBuffer as a base64 `data:` address. */
export function dataUrl(type, buffer) {
  const bytes = new Uint8Array(buffer);
  const parts = [];
  for (let from = 0; from < bytes.length; from += BYTES_AT_ONCE) {
    const part = bytes.subarray(from, from + BYTES_AT_ONCE);
    parts.push(String.fromCharCode.apply(null, part));
  }
  return `data:${type};base64,${btoa(parts.join(''))}`;
}
