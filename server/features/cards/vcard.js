// vCard 3.0, the newest that iOS, Android and Outlook all import.
import fs from 'node:fs/promises';
import ICAL from 'ical.js';
import {withoutDirectionMarks} from '@exhibition/rules/cards';
import {fileKey} from '@exhibition/rules/files';
import {inBatches} from '../../core/database.js';

export const VCARD_TYPE = 'text/vcard; charset=utf-8';

const FAMILY_NAME_FIRST = /^[\p{sc=Han}\p{sc=Hangul}\p{sc=Hira}\p{sc=Kana}]/u;

/** `[family, given]`. Address books show these two, so joined again they must give the name. */
function nameParts(name) {
  const words = name.split(/\s/);
  if (words.length === 1) {
    return ['', name];
  }
  return FAMILY_NAME_FIRST.test(name)
    ? [words[0], words.slice(1).join(' ')]
    : [words.at(-1), words.slice(0, -1).join(' ')];
}

function vcardOf({card, note = ''}, photo) {
  const text = (name, value, parameters = {}) =>
    value && [name, parameters, 'text', value];
  const properties = [
    text('version', '3.0'),
    text('fn', card.name),
    text('n', [...nameParts(card.name), '', '', '']),
    text('org', card.company && [card.company]),
    text('title', card.title),
    card.phone && ['tel', {type: 'WORK'}, 'phone-number', card.phone],
    text('email', card.email, {type: 'WORK'}),
    card.website && ['url', {}, 'uri', card.website],
    text('note', withoutDirectionMarks(note)),
    photo && ['photo', {encoding: 'b', type: 'JPEG'}, 'binary', photo],
  ];
  return ICAL.stringify(['vcard', properties.filter(Boolean), []]);
}

export function createVcards({files}) {
  async function photoOf(caller, {photoUrl}) {
    try {
      const {path} = await files.readable(caller, fileKey(photoUrl), 'thumb');
      return await fs.readFile(path, 'base64');
    } catch (error) {
      // Replaced or withdrawn while the export ran.
      if (error.code !== 'not_found') {
        throw error;
      }
    }
  }

  /** One file of `{card, note?}` items that the caller may see, each with its photo. */
  return async (caller, items) => {
    const write = async item =>
      vcardOf(item, item.card.photoUrl && (await photoOf(caller, item.card)));
    const written = await inBatches(
      items,
      batch => Promise.all(batch.map(write)),
      20,
    );
    return written.join('');
  };
}
