// The viewpoint for a lone booth, which a sideways drag walks around.
import {MathUtils} from 'three';
import {cellCentre} from './floorPlan.js';
import {halfView, orbit} from './lens.js';

export const LONE_CELL = {gridX: 0, gridY: 0};

const DISTANCE = 11;
const TURN = [-0.75, 1.1];
/** Half of what must be in view, across and by template upwards. */
const HALF_WIDTH = 4.6;
const HALF_HEIGHTS = [2.7, 3, 3.5, 4.1, 2.9, 3.45];

export function createTurntable(view) {
  let yaw = 0.3;
  return {
    pose(template, aspect = view.aspect) {
      const {across, up} = halfView(aspect);
      const halfHeight = HALF_HEIGHTS[template - 1];
      const zoom = DISTANCE * Math.min(across / HALF_WIDTH, up / halfHeight);
      const target = {...cellCentre(LONE_CELL), y: halfHeight - 1.2};
      return orbit(target, {yaw, pitch: -0.08, distance: DISTANCE, zoom});
    },
    drag(right) {
      yaw = MathUtils.clamp(yaw - 1.6 * right, ...TURN);
    },
  };
}
