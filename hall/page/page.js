// Joins the parts, and acts on the host's messages.
import {LinearSRGBColorSpace, PerspectiveCamera, Raycaster} from 'three';

import {planFloor} from './floorPlan.js';
import {createFrames} from './frames.js';
import {listen} from './input.js';
import {aim} from './lens.js';
import {TEMPLATES} from './models.js';
import {createPictures} from './pictures.js';
import {createScenery} from './scenery.js';
import {colourOf} from './shading.js';
import {
  drawTemplates,
  planLoneBooth,
  plansForTemplates,
} from './templatePictures.js';
import {createTurntable} from './turntable.js';
import {createVisitor} from './visitor.js';
import {createVr} from './vr/index.js';

/** More pixels than this cost a phone its frame rate, for little that can be seen. */
const MOST_PIXELS = 2_400_000;

export function createPage(renderer, send) {
  const canvas = renderer.domElement;
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.setClearColor(colourOf('#2C3D5B'));

  const view = {aspect: 1, reducedMotion: false, texts: {}};
  const camera = new PerspectiveCamera();
  const redraw = createFrames(renderer, draw);
  const pictures = createPictures({send, onArrival: redraw});
  const scenery = createScenery(renderer, pictures);
  const turntable = createTurntable(view);
  const vr = createVr({renderer, scenery, pictures, view, send, onLeave});
  const reported = new Set();
  let plan, title, visitor, templates, lastPlace;
  let hasDrawn = false;
  let isLoading = false;

  function pick(spot) {
    const raycaster = new Raycaster();
    raycaster.setFromCamera(spot, camera);
    return plan.pick(raycaster.ray);
  }

  const moving =
    move =>
    (...values) => {
      move(...values);
      redraw();
    };

  const input = listen(canvas, () => Boolean(visitor), {
    drag: moving((right, down) => (visitor ?? turntable).drag(right, down)),
    zoom: moving(factor => visitor.zoom(factor)),
    steer: redraw,
    release: redraw,
    hover(spot) {
      canvas.style.cursor = visitor && pick(spot)?.stand ? 'pointer' : '';
    },
    tap(spot) {
      const {stand, point} = pick(spot) ?? {};
      if (stand) {
        send('tapStand', {id: stand.id});
      } else if (point) {
        visitor.walkTo(point);
      }
    },
  });

  function fitCanvas() {
    const [width, height] = [canvas.clientWidth || 1, canvas.clientHeight || 1];
    const ratio = Math.min(
      devicePixelRatio,
      2,
      Math.sqrt(MOST_PIXELS / width / height),
    );
    if (
      canvas.width !== Math.floor(width * ratio) ||
      canvas.height !== Math.floor(height * ratio)
    ) {
      renderer.setDrawingBufferSize(width, height, ratio);
    }
    view.aspect = camera.aspect = width / height;
  }

  function tryTemplates() {
    const attempt = drawTemplates({renderer, scenery}, templates);
    scenery.show(plan, title);
    if (attempt.pictures) {
      templates = undefined;
      send('templatePictures', {pictures: attempt.pictures});
    }
    return attempt;
  }

  function draw(seconds) {
    if (!plan) {
      return false;
    }
    const steering = input.steering();
    if (steering) {
      visitor?.steer(steering, seconds);
    }
    visitor?.advance(seconds);

    const extra = templates && tryTemplates();
    fitCanvas();
    aim(
      camera,
      visitor?.pose() ?? turntable.pose(plan.plots[0].stand.template),
    );
    const isMoving = Boolean(steering || visitor?.isTravelling());
    const isAtRest = !isMoving && !input.isPressed();
    const {needed, isBehind} = scenery.fitTo(camera, {
      isStill: hasDrawn && isAtRest,
    });
    renderer.render(scenery.scene, camera);
    if (!hasDrawn) {
      hasDrawn = true;
      send('drawn');
    }
    pictures.want([...needed, ...(extra?.needed ?? [])]);

    if (visitor && isAtRest && visitor.place() !== lastPlace) {
      lastPlace = visitor.place();
      send('place', {place: lastPlace});
    }
    const isUnfinished = isMoving || isBehind || Boolean(extra?.isBehind);
    canvas.setAttribute(
      'aria-busy',
      isUnfinished || isLoading || pictures.isWaiting(),
    );
    return isUnfinished;
  }

  /** Gives the names of the broken models that each plan needs. */
  async function prepare(plans) {
    isLoading = true;
    redraw();
    const broken = await Promise.all(plans.map(scenery.prepare));
    isLoading = false;
    return broken;
  }

  async function show(next, nextTitle) {
    const [broken] = await prepare([next]);
    for (const name of broken) {
      const template = TEMPLATES.indexOf(name) + 1;
      const ids = next.plots
        .filter(({stand}) => stand?.template === template)
        .flatMap(({stand}) => stand.id ?? []);
      if (template > 0 && !reported.has(`${name} ${ids}`)) {
        reported.add(`${name} ${ids}`);
        send('loadError', {template, ids});
      }
    }
    [plan, title] = [next, nextTitle];
    scenery.show(plan, title);
    redraw();
  }

  function onLeave(spot, yaw) {
    visitor.standAt(spot, yaw);
    lastPlace = visitor.place();
    send('place', {place: lastPlace});
    redraw();
  }

  new ResizeObserver(redraw).observe(canvas);
  canvas.addEventListener('webglcontextlost', () =>
    send('unavailable', {reason: 'contextLost'}),
  );

  return {
    settings({language, reducedMotion, texts = {}}) {
      Object.assign(view, {reducedMotion, texts});
      // The language also chooses between Chinese and Japanese letter forms.
      document.documentElement.lang = language;
      document.title = texts.label ?? '';
      canvas.setAttribute('aria-label', document.title);
    },

    async showHall({title: name = '', stands, place}) {
      await show(planFloor(stands), name);
      visitor ??= createVisitor(plan, place, view);
      visitor.replan(plan);
      vr.replan(plan);
      Object.assign(canvas, {
        className: 'hall',
        role: 'application',
        tabIndex: 0,
      });
    },

    async showBooth({stand}) {
      await show(planLoneBooth(stand));
      visitor = undefined;
      Object.assign(canvas, {className: '', role: 'img'});
      canvas.removeAttribute('tabindex');
    },

    async drawTemplates({stand, width, height}) {
      const plans = plansForTemplates(stand);
      await prepare(plans);
      templates = {plans, width, height};
      redraw();
    },

    picture(message) {
      // Not awaited, so that pictures decode side by side.
      pictures.receive(message);
    },
    highlight: moving(({ids}) => scenery.highlight(ids)),
    overview: moving(({on}) => visitor?.setOverview(on)),
    goTo: moving(({id}) => {
      const plot = visitor && plan.plotOf(id);
      if (plot) {
        visitor.goTo(plot);
      }
    }),
    enterVr() {
      if (visitor) {
        visitor.setOverview(false);
        vr.enter(visitor.place());
      }
    },
    standDetails: vr.showDetails,
  };
}
