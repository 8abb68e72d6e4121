// A beam from each hand, with a ring where it would put the visitor.
import {
  BoxGeometry,
  Mesh,
  MeshBasicMaterial,
  Raycaster,
  RingGeometry,
} from 'three';
import {INK} from '../canvas.js';
import {colourOf} from '../shading.js';

const IDLE_LENGTH = 3;
const PUSHED = 0.7;
const RELEASED = 0.3;

function overlay(geometry) {
  const material = new MeshBasicMaterial({
    transparent: true,
    opacity: 0.85,
    depthTest: false,
  });
  return Object.assign(new Mesh(geometry, material), {renderOrder: 5});
}

export function createPointer(controller) {
  const beam = overlay(new BoxGeometry(0.004, 0.004, 1).translate(0, 0, -0.5));
  const ring = overlay(new RingGeometry(0.26, 0.34, 32).rotateX(-Math.PI / 2));
  const [gold, white] = [INK.gold, INK.white].map(colourOf);
  const raycaster = new Raycaster();
  ring.material.color = gold;
  controller.add(beam);
  let source;
  let isPushed = false;
  controller.addEventListener('connected', ({data}) => (source = data));
  controller.addEventListener('disconnected', () => (source = undefined));

  return {
    controller,
    ring,
    isTracked: () => Boolean(source),

    raycaster() {
      controller.updateWorldMatrix(true, false);
      return raycaster.setFromXRController(controller);
    },

    show({point, stand, button, landing} = {}) {
      beam.scale.z = point?.distanceTo(raycaster.ray.origin) ?? IDLE_LENGTH;
      beam.material.color = stand || button || landing ? gold : white;
      ring.visible = Boolean(landing);
      ring.position.set(landing?.x ?? 0, 0.02, landing?.z ?? 0);
    },

    /** -1 or 1, once for each push of the thumbstick to a side, else 0. */
    flick() {
      const sideways = source?.gamepad?.axes[2] ?? 0;
      const wasPushed = isPushed;
      isPushed = Math.abs(sideways) > (wasPushed ? RELEASED : PUSHED);
      return isPushed && !wasPushed ? Math.sign(sideways) : 0;
    },
  };
}
