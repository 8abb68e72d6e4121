import {WebGLRenderer} from 'three';
import {receive, send} from './host.js';
import {createPage} from './page.js';

function rendererFor(canvas) {
  try {
    return new WebGLRenderer({canvas, antialias: true});
  } catch {
    return undefined;
  }
}

async function start() {
  const renderer = rendererFor(document.querySelector('canvas'));
  if (!renderer) {
    send('unavailable', {reason: 'noWebgl'});
    return;
  }
  const handlers = createPage(renderer, send);
  // In order, so that `goTo` waits for the models of the `showHall` before it.
  let handled = Promise.resolve();
  receive(message => {
    handled = handled
      .then(() => handlers[message.type](message))
      .catch(fault => window.reportError(fault));
  });
  const canEnterVr = await navigator.xr
    ?.isSessionSupported('immersive-vr')
    .catch(() => false);
  send('ready', {canEnterVr: Boolean(canEnterVr)});
}

start();
