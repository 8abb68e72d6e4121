// Steps in a video room, for a page in English.
import {PASSWORD} from '../../server/testing/show.js';
import {see, signIn} from '../support/index.js';
import {pressButton} from './chat.js';

// Encoding and drawing full-size video in software would take most of the suite's time.
function shrinkPictures() {
  const devices = navigator.mediaDevices;
  const video = {width: 160, height: 90, frameRate: 5};
  for (const name of ['getUserMedia', 'getDisplayMedia']) {
    const capture = devices[name].bind(devices);
    devices[name] = wanted =>
      capture({...wanted, video: wanted.video && video});
  }
}

/** A page with a camera, on which `person` has arrived at `path`. */
export async function openWithCamera(openPage, show, person, path, options) {
  const page = await openPage({
    path: `${show.path}/${path}`,
    camera: 'allowed',
    ...options,
  });
  await page.evaluate(shrinkPictures);
  await signIn(page, person.email, PASSWORD);
  return page;
}

export const standRoomOf = staff => `rooms/stand-${staff.exhibitorId}`;

export const seeButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).waitFor();

/** Goes from the device check into the call. */
export async function join(page) {
  await see(page, 'Check your camera and microphone');
  await pressButton(page, 'Join');
  await seeButton(page, 'Leave');
}

export const tileOf = (page, name) =>
  page.getByRole('img', {name: new RegExp(`^${name}(, Muted)?$`)});

/** Waits until the tile has shown a few more decoded frames. */
export async function seeMoving(page, name) {
  await tileOf(page, name).locator('video').waitFor();
  await page.waitForFunction(
    label => {
      const video = document.querySelector(
        `[role=img][aria-label^="${label}"] video`,
      );
      if (!video?.videoWidth) {
        return false;
      }
      const frames = video.getVideoPlaybackQuality().totalVideoFrames;
      video.framesAtFirst ??= frames;
      const hasMoved = frames >= video.framesAtFirst + 2;
      if (hasMoved) {
        video.framesAtFirst = undefined;
      }
      return hasMoved;
    },
    name,
    {polling: 100},
  );
}

/** Waits until the page plays just `count` voices, and each has made a sound. */
export async function hear(page, count) {
  await page.waitForFunction(
    wanted => document.querySelectorAll('audio').length === wanted,
    count,
  );
  await page.waitForFunction(
    () => {
      window.ears ??= new AudioContext();
      return [...document.querySelectorAll('audio')].every(audio => {
        if (!audio.meter) {
          audio.meter = new AnalyserNode(window.ears, {fftSize: 16384});
          window.ears
            .createMediaStreamSource(audio.srcObject)
            .connect(audio.meter);
        }
        const samples = new Float32Array(audio.meter.fftSize);
        audio.meter.getFloatTimeDomainData(samples);
        audio.hasSounded ||= !audio.paused && samples.some(one => one > 0.01);
        return audio.hasSounded;
      });
    },
    undefined,
    {polling: 100},
  );
}

/** With the list of participants open. */
export async function moveTo(page, name, place) {
  await pressButton(page, `Move ${name}`);
  await page
    .getByRole('radiogroup', {name: `Move ${name}`, exact: true})
    .getByRole('radio', {name: place})
    .click();
}
