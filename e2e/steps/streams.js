// Steps in the studio and the player, for a page in English.
/* global document */
import {openAs, pressButton} from './chat.js';

// A busy test machine encodes and decodes far slower than real time.
export const PATIENTLY = {timeout: 60_000};

/** In the page: a camera of 480 lines and few frames, which a test machine can afford to encode. */
function modestCamera() {
  const {mediaDevices} = navigator;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  const modest = {width: 640, height: 480, frameRate: 5};
  mediaDevices.getUserMedia = ({audio, video}) =>
    open({audio, video: video && {...video, ...modest}});
}

/** A page with a camera, on which `person` has arrived at `path` inside `show`. */
export const openWithCamera = (
  openPage,
  show,
  person,
  path,
  viewport = 'phone',
) =>
  openAs(
    async options => {
      const page = await openPage(options);
      await page.evaluate(modestCamera);
      return page;
    },
    show,
    person,
    path,
    {viewport, camera: 'allowed', reducedMotion: 'reduce'},
  );

export async function goLive(studio) {
  await pressButton(studio, 'Go live');
  await studio.getByText('On air', {exact: true}).waitFor(PATIENTLY);
}

/** Picks `option` in the player's menu of `Audio`, `Captions` or `Quality`. */
export async function choose(page, menu, option) {
  await pressButton(page, new RegExp(`^${menu}: `));
  await page.getByRole('radio', {name: option}).click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

/** Waits until the player has decoded another `seconds` of sound, and of a picture of this `height`. */
export async function plays(page, {height, seconds = 1} = {}) {
  const video = await page.waitForFunction(
    wanted => {
      const found = document.querySelector('video[controls]');
      return (
        found?.readyState >= 2 &&
        (wanted ?? found.videoHeight) === found.videoHeight &&
        found
      );
    },
    height,
    PATIENTLY,
  );
  const from = await video.evaluate(({currentTime}) => currentTime);
  await page.waitForFunction(
    ([element, until]) =>
      element.currentTime > until &&
      element.webkitAudioDecodedByteCount > 0 &&
      (element.videoHeight === 0 || element.webkitDecodedFrameCount > 0),
    [video, from + seconds],
    PATIENTLY,
  );
}

/** Waits until the player shows a caption with `text`. */
export const showsCaption = (page, text) =>
  page.waitForFunction(
    wanted =>
      [...(document.querySelector('video[controls]')?.textTracks ?? [])]
        .filter(track => track.mode === 'showing')
        .some(track => [...track.activeCues].some(cue => cue.text === wanted)),
    text,
    PATIENTLY,
  );

export const seek = (page, seconds) =>
  page
    .locator('video[controls]')
    .evaluate((video, to) => (video.currentTime = to), seconds);
