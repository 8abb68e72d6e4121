// A sieve has one bit set for each run of two or three characters in a text. If a bit of a
// search term is missing, the text cannot hold the term and need not be read.
/* eslint-disable no-bitwise */

const BITS = 12;

const bitOf = run => Math.imul(run, 0x9e3779b1) >>> (32 - BITS);

function eachBit(text, visit) {
  let pair;
  for (let at = 1; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (at > 1) {
      visit(bitOf(Math.imul(pair, 31) + code));
    }
    pair = (text.charCodeAt(at - 1) << 16) | code;
    visit(bitOf(pair));
  }
}

/** Prepares `text` to be searched many times. */
export function sieved(text) {
  const sieve = new Uint8Array(2 ** BITS / 8);
  eachBit(text, bit => (sieve[bit >> 3] |= 1 << (bit & 7)));
  return {text, sieve};
}

/** A test of whether a sieved text holds `term`. */
export function finderOf(term) {
  const bits = [];
  eachBit(term, bit => bits.push(bit));
  return ({text, sieve}) =>
    bits.every(bit => sieve[bit >> 3] & (1 << (bit & 7))) &&
    text.includes(term);
}
