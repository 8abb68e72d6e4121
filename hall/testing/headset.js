// An emulated headset with two controllers. `frame` is the Playwright page or frame that holds
// the hall page. Directions are in the visitor's room, where the head faces ahead.
import {createRequire} from 'node:module';
import path from 'node:path';
import fs from 'node:fs/promises';
import {Euler, Quaternion} from 'three';
import {buttonOffset} from '../page/vr/panel.js';

const IWER = path.join(
  path.dirname(createRequire(import.meta.url).resolve('iwer')),
  '../build/iwer.min.js',
);

/** Gives every page of a browser context a headset. */
export async function installHeadset(context) {
  await context.addInitScript(`${await fs.readFile(IWER, 'utf8')}
    window.headset = new IWER.XRDevice(IWER.metaQuest3);
    window.headset.installRuntime({forceInstall: true});`);
}

/** Lets the page see what was just done, unless that ends the session. */
const twoFrames = frame =>
  frame.evaluate(
    () =>
      new Promise(resolve => {
        const session = window.headset.activeSession;
        if (!session) {
          resolve();
        }
        session?.addEventListener('end', () => resolve());
        session?.requestAnimationFrame(() =>
          session.requestAnimationFrame(() => resolve()),
        );
      }),
  );

async function squeeze(frame, button) {
  for (const value of [1, 0]) {
    await frame.evaluate(
      values => window.headset.controllers.right.updateButtonValue(...values),
      [button, value],
    );
    await twoFrames(frame);
  }
}

/** Points the right hand from the eye at a spot, in metres, and pulls the trigger. */
export async function selectAt(frame, {right = 0, up = 0, ahead}) {
  const pitch = Math.atan2(up, Math.hypot(right, ahead));
  const yaw = Math.atan2(-right, ahead);
  const turn = new Quaternion().setFromEuler(new Euler(pitch, yaw, 0, 'YXZ'));
  await frame.evaluate(parts => {
    const {position, controllers} = window.headset;
    controllers.right.position.copy(position);
    controllers.right.quaternion.set(...parts);
  }, turn.toArray());
  await twoFrames(frame);
  await squeeze(frame, 'trigger');
}

const EYE_HEIGHT = 1.6;

export const teleport = (frame, spot) =>
  selectAt(frame, {...spot, up: -EYE_HEIGHT});

/** Presses `save`, `open`, `more`, `close` or `exit` on a panel that opened straight ahead. */
export const pressButton = (frame, name) => selectAt(frame, buttonOffset(name));

/** One step of 30°: `side` is 1 for right and -1 for left. */
export async function snapTurn(frame, side) {
  for (const x of [side, 0]) {
    await frame.evaluate(
      value =>
        window.headset.controllers.right.updateAxes('thumbstick', value, 0),
      x,
    );
    await twoFrames(frame);
  }
}
