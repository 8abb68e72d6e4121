// The hall in a headset. Nothing glides, since that makes people ill: they jump and turn in steps.
import {Group, PerspectiveCamera, Vector3} from 'three';
import {createPanel} from './panel.js';
import {createPointer} from './pointers.js';

const SNAP_TURN = Math.PI / 6;
const LONGEST_JUMP = 30;
const UP = new Vector3(0, 1, 0);

export function createVr({renderer, scenery, pictures, view, send, onLeave}) {
  const {xr} = renderer;
  const camera = new PerspectiveCamera(70, 1, 0.1, 400);
  /** The visitor's room, placed in the hall. */
  const room = new Group().add(camera);
  const gear = new Group().add(room);
  const pointers = [0, 1].map(n => createPointer(xr.getController(n)));
  let plan, panel, standToOpen;
  let isEntering = false;
  let needsHelp = false;

  const eye = () => camera.getWorldPosition(new Vector3());
  const gaze = () => camera.getWorldDirection(new Vector3());

  function targetOf(pointer) {
    const raycaster = pointer.raycaster();
    const onPanel = panel.pick(raycaster);
    const hit = onPanel ?? plan.pick(raycaster.ray);
    if (!hit || onPanel || hit.stand) {
      return hit;
    }
    const from = eye();
    const jump = hit.point
      .clone()
      .sub(from)
      .setY(0)
      .clampLength(0, LONGEST_JUMP);
    // Someone who has leant or stepped into a booth jumps from the aisle in front of it.
    const start = plan.isFree(from.x, from.z) ? from : plan.nearestFree(from);
    return {...hit, landing: plan.walk(start, jump.add(from))};
  }

  function closePanel() {
    if (panel.stand()) {
      send('panelClosed', {id: panel.stand().id});
    }
    panel.close();
  }

  function openPanel(stand, heading) {
    closePanel();
    panel.open(stand, eye(), heading);
    if (stand) {
      send('panelOpened', {id: stand.id});
    }
  }

  const leave = () => xr.getSession().end();

  const BUTTON_ACTIONS = {
    save: () =>
      send('saveStand', {id: panel.stand().id, saved: !panel.details().saved}),
    open() {
      standToOpen = panel.stand();
      leave();
    },
    more: () => panel.turnPage(),
    close: closePanel,
    exit: leave,
  };

  function select(pointer) {
    const {button, stand, landing, point} = targetOf(pointer) ?? {};
    if (button) {
      BUTTON_ACTIONS[button]();
    } else if (stand && stand.id !== panel.stand()?.id) {
      openPanel(stand, point.clone().sub(eye()));
    } else if (landing) {
      closePanel();
      const from = eye();
      room.position.x += landing.x - from.x;
      room.position.z += landing.z - from.z;
    }
  }

  /** About the head, which need not be over the middle of the room. */
  function turn(angle) {
    const pivot = eye().setY(0);
    room.position.sub(pivot).applyAxisAngle(UP, angle).add(pivot);
    room.rotation.y += angle;
  }

  function draw() {
    turn(-SNAP_TURN * pointers.reduce((sum, each) => sum + each.flick(), 0));
    room.updateMatrixWorld();
    xr.updateCamera(camera);
    if (needsHelp) {
      needsHelp = false;
      openPanel(undefined, gaze());
    }
    let pointedAt;
    for (const pointer of pointers) {
      const target = pointer.isTracked() ? targetOf(pointer) : undefined;
      pointer.show(target);
      pointedAt ??= target?.button;
    }
    pictures.want([
      ...panel.update(pointedAt),
      ...scenery.fitTo(camera).needed,
    ]);
    renderer.render(scenery.scene, camera);
  }

  for (const pointer of pointers) {
    room.add(pointer.controller);
    gear.add(pointer.ring);
    pointer.controller.addEventListener('select', () => select(pointer));
    pointer.controller.addEventListener('squeeze', () =>
      openPanel(undefined, gaze()),
    );
  }

  xr.addEventListener('sessionend', () => {
    renderer.setAnimationLoop(null);
    closePanel();
    gear.removeFromParent();
    const {x, z} = gaze();
    onLeave(eye(), Math.atan2(-x, -z));
    send('vr', {active: false});
    if (standToOpen) {
      send('tapStand', {id: standToOpen.id});
      standToOpen = undefined;
    }
  });

  async function begin({x, z, yaw}) {
    const session = await navigator.xr.requestSession('immersive-vr', {
      requiredFeatures: ['local-floor'],
    });
    panel ??= createPanel(pictures, view);
    scenery.scene.add(gear.add(panel.mesh));
    room.position.set(x, 0, z);
    room.rotation.y = yaw;
    needsHelp = true;
    xr.enabled = true;
    await xr.setSession(session);
    renderer.setAnimationLoop((time, frame) => frame && draw());
  }

  return {
    replan(next) {
      plan = next;
    },

    async enter(place) {
      if (isEntering || xr.isPresenting) {
        return;
      }
      isEntering = true;
      try {
        await begin(place);
        send('vr', {active: true});
      } catch {
        send('vr', {active: false, refused: true});
      }
      isEntering = false;
    },

    showDetails(details) {
      if (panel?.stand()?.id === details.id) {
        panel.fillIn(details);
      }
    },
  };
}
