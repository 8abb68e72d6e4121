import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {plainDigits} from '@exhibition/rules/text';

function readOrCreateSecret(dataDir) {
  const file = path.join(dataDir, 'secret');
  if (!fs.existsSync(file)) {
    const secret = crypto.randomBytes(32).toString('hex');
    // Of nodes that start together the first link wins, and none reads half a file.
    const draft = `${file}.${crypto.randomUUID()}`;
    fs.writeFileSync(draft, secret, {mode: 0o600, flush: true});
    try {
      fs.linkSync(draft, file);
    } catch (error) {
      if (error.code !== 'EEXIST') {
        throw error;
      }
    } finally {
      fs.rmSync(draft);
    }
  }
  return fs.readFileSync(file);
}

/** For random values only. What a person chose needs a slow hash. */
export const fastHash = value => crypto.hash('sha256', value, 'base64url');

export const sameSecret = (a, b) =>
  crypto.timingSafeEqual(Buffer.from(fastHash(a)), Buffer.from(fastHash(b)));

// No 0, 1, i, l or o: each of the 31 carries 4.95 bits and none is mistaken for another.
const TYPEABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Random groups of easily typed characters, such as `k7mqx3-np4rtw`. */
export const typeableSecret = (groups, length) =>
  Array.from({length: groups}, () =>
    Array.from(
      {length},
      () => TYPEABLE[crypto.randomInt(TYPEABLE.length)],
    ).join(''),
  ).join('-');

/** The hash of a typeable secret, whatever case, width, spaces or dashes it was typed with. */
export const typeableHash = typed =>
  fastHash(
    plainDigits(typed)
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]/gu, ''),
  );

/** Signing and sealing with the installation's secret, which is kept outside the database. */
export function createSecrets({config}) {
  const secret = readOrCreateSecret(config.dataDir);
  const mac = text => crypto.createHmac('sha256', secret).update(text).digest();
  const sealingKey = mac('sealing');

  /** A token of dot-free `parts` that is good for one `purpose` only. */
  function sign(purpose, ...parts) {
    const body = parts.join('.');
    return `${body}.${mac(`${purpose}:${body}`).toString('base64url')}`;
  }

  return {
    sign,

    /** The parts of a token that `sign` made for `purpose`, else undefined. */
    verify(purpose, token) {
      if (typeof token !== 'string') {
        return undefined;
      }
      const parts = token.split('.').slice(0, -1);
      return sameSecret(token, sign(purpose, ...parts)) ? parts : undefined;
    },

    seal(value) {
      const nonce = crypto.randomBytes(12);
      const cipher = crypto.createCipheriv('aes-256-gcm', sealingKey, nonce);
      const body = [cipher.update(JSON.stringify(value)), cipher.final()];
      return Buffer.concat([nonce, cipher.getAuthTag(), ...body]).toString(
        'base64',
      );
    },

    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const cipher = crypto.createDecipheriv(
        'aes-256-gcm',
        sealingKey,
        bytes.subarray(0, 12),
      );
      cipher.setAuthTag(bytes.subarray(12, 28));
      return JSON.parse(
        Buffer.concat([cipher.update(bytes.subarray(28)), cipher.final()]),
      );
    },
  };
}
