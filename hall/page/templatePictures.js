import {PerspectiveCamera} from 'three';

import {createPen} from './canvas.js';
import {planFloor} from './floorPlan.js';
import {aim} from './lens.js';
import {TEMPLATES} from './models.js';
import {LONE_CELL, createTurntable} from './turntable.js';

export const planLoneBooth = stand =>
  planFloor([{...stand, ...LONE_CELL}], {isFurnished: false});

export const plansForTemplates = stand =>
  TEMPLATES.map((_, n) => planLoneBooth({...stand, template: n + 1}));

/**
 * `{pictures}` of the `plans`, or `{needed}` while their stand's own pictures are missing. It
 * borrows the canvas and the scenery, which the caller puts back.
 */
export function drawTemplates({renderer, scenery}, {plans, width, height}) {
  const camera = new PerspectiveCamera(undefined, width / height);
  const turntable = createTurntable(camera);
  function fit(plan) {
    scenery.show(plan);
    aim(camera, turntable.pose(plan.plots[0].stand.template));
    return scenery.fitTo(camera);
  }

  const streaming = fit(plans[0]);
  if (!streaming.isWhole) {
    return streaming;
  }
  renderer.setDrawingBufferSize(width, height, 1);
  const pen = createPen(width, height);
  const pictures = plans.map(plan => {
    fit(plan);
    renderer.render(scenery.scene, camera);
    pen.drawImage(renderer.domElement, 0, 0);
    return pen.canvas.toDataURL('image/jpeg', 0.9);
  });
  return {...streaming, pictures};
}
