// The language follows the account. A choice made signed out or offline wins once it can be sent.
import {createQueue} from '@exhibition/rules/queue';
import {deviceLanguage} from '../platform/locale';
import {connection} from './connection';
import {createEmitter} from './emitter';
import {currentReader, i18n, startI18n, switchLanguage} from './i18n';
import {session} from './session';
import {declareSetting} from './stored';

/** `{language, unsent}` */
const preference = declareSetting({name: 'accounts.language', version: 1});

const events = createEmitter();
const inTurn = createQueue();

async function show(language) {
  if (language !== i18n.language) {
    const {needsRestart} = await switchLanguage(language);
    if (needsRestart) {
      events.emit('needsRestart');
    }
  }
}

/** Gives the language and formats that the account lacks, since its mail is written in them. */
async function profileChanges() {
  const {status, user} = session.state();
  if (status !== 'signedIn') {
    return {};
  }
  // The choice is read from storage, because it may have been made in another tab.
  const chosen = await preference.read();
  const language = chosen?.unsent
    ? chosen.language
    : (user.locale ?? i18n.language);
  await preference.write({language, unsent: language !== user.locale});
  await show(language);
  const {formats} = currentReader();
  return {
    ...(language !== user.locale && {locale: language}),
    // An older server has no such field, and would be told for ever.
    ...('formats' in user && formats !== user.formats && {formats}),
  };
}

async function agreeWithAccount() {
  try {
    const changes = await inTurn(profileChanges);
    if (Object.keys(changes).length > 0) {
      await session.updateProfile(changes);
    }
  } catch {
    // Fetching a language and saving one both need the server, so the next connection retries.
  }
}

/** Loads the language that was last used here, else the device's. */
export async function startLanguage(namespaces) {
  const saved = await preference.read();
  await startI18n(saved?.language ?? deviceLanguage(), namespaces);
}

export async function chooseLanguage(language) {
  await inTurn(async () => {
    await show(language);
    await preference.write({language, unsent: true});
  });
  await agreeWithAccount();
}

/** Keeps the language and the account in step until the function that it gives is called. */
export function followAccountLanguage() {
  const stops = [
    session.onChange(agreeWithAccount),
    connection.onChange(online => online && agreeWithAccount()),
  ];
  agreeWithAccount();
  return () => stops.forEach(stop => stop());
}

/** A phone takes on a new writing direction only when the app starts. */
export const onRestartNeeded = listener => events.on('needsRestart', listener);
