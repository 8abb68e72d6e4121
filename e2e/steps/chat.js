// Steps in a chat, for a page in English.
import assert from 'node:assert/strict';
import {PASSWORD} from '../../server/testing/show.js';
import {see, signIn} from '../support/index.js';

export const composer = page =>
  page.getByRole('textbox', {name: 'Message', exact: true});

export const messages = page => page.getByRole('log', {name: 'Messages'});

export const pressButton = (scope, name) =>
  scope
    .getByRole('button', {name, exact: typeof name === 'string'})
    .last()
    .click();

/** A page on which `person` has signed in and arrived at `path` inside `show`. */
export async function openAs(openPage, show, person, path, options) {
  const page = await openPage({path: `${show.path}/${path}`, ...options});
  await signIn(page, person.email, PASSWORD);
  return page;
}

/** Opens the conversation with `name` from the list of chats. */
export const openChat = (page, name) =>
  pressButton(page, new RegExp(`^${name},`));

/** Writes in the open thread, and waits for the bubble, sent or not. */
export async function sendMessage(page, text) {
  await composer(page).fill(text);
  await pressButton(page, 'Send');
  await messages(page).getByText(text, {exact: true}).first().waitFor();
}

export const readReply = (page, text) => see(messages(page), text);

/** Waits for the mark under the latest message: `Sent` or `Read`. */
export const seeMark = (page, name) =>
  messages(page).getByRole('img', {name, exact: true}).first().waitFor();

/** The bubbles whose text matches `pattern` are these, from the top of the screen down. */
export async function assertOrder(page, pattern, expected) {
  const bubbles = messages(page).getByText(pattern);
  await bubbles.nth(expected.length - 1).waitFor();
  const shown = await bubbles.evaluateAll(nodes =>
    nodes
      .sort(
        (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
      )
      .map(node => node.textContent),
  );
  assert.deepEqual(shown, expected);
}

/** Chooses a file through the composer's plus. `kind` is `Picture` or `PDF`. */
export async function attach(page, kind, file) {
  await pressButton(page, 'Attach');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page.getByRole('dialog'), kind),
  ]);
  await chooser.setFiles(file);
}
