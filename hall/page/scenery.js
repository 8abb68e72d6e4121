// Everything that can be seen, and the work of fitting it to one viewpoint.
import {Frustum, Matrix4, Scene, Vector3} from 'three';
import {ROOF} from '../dimensions.js';
import {createBooths, modelOf} from './booths.js';
import {createBuilding} from './building/index.js';
import {createPins} from './pins.js';
import {colourOf} from './shading.js';
import {createSheets} from './sheets.js';
import {createSigns} from './signs.js';

export function createScenery(renderer, pictures) {
  const sheets = createSheets(renderer, pictures);
  const booths = createBooths(sheets.textures);
  const building = createBuilding();
  const signs = createSigns(renderer);
  const pins = createPins();
  const scene = new Scene().add(
    booths.group,
    building.group,
    signs.group,
    pins.mesh,
  );
  const frustum = new Frustum();
  const eye = new Vector3();
  let plots = [];
  let highlighted;

  function sightingsFrom(camera) {
    frustum.setFromProjectionMatrix(
      new Matrix4().multiplyMatrices(
        camera.projectionMatrix,
        camera.matrixWorldInverse,
      ),
    );
    return plots
      .filter(({reach}) => frustum.intersectsBox(reach))
      .map(plot => {
        const isPinned = highlighted?.has(plot.stand?.id);
        const distance = plot.box.distanceToPoint(eye) / camera.zoom;
        return {...plot, distance, isPinned, isDimmed: isPinned === false};
      })
      .sort((a, b) => a.distance - b.distance);
  }

  return {
    scene,

    /** Loads the models that a plan needs, and gives the names of the broken ones. */
    prepare: plan =>
      booths.prepare([...new Set(plan.plots.map(({stand}) => modelOf(stand)))]),

    show(plan, title) {
      // Towers and hanging signs rise above the box that can be tapped.
      plots = plan.plots.map(plot => ({
        ...plot,
        colours: plot.stand
          ? [
              ...colourOf(plot.stand.colorPrimary),
              ...colourOf(plot.stand.colorSecondary),
            ]
          : Array(6).fill(1),
        reach: plot.box
          .clone()
          .expandByPoint(new Vector3(plot.x, ROOF, plot.z)),
      }));
      building.build(plan);
      signs.build(plan, title);
    },

    highlight(ids) {
      highlighted = ids ? new Set(ids) : undefined;
    },

    /** Readies the scene for this camera, and gives the state of the sheets' streaming. */
    fitTo(camera, {isStill} = {}) {
      eye.setFromMatrixPosition(camera.matrixWorld);
      const sightings = sightingsFrom(camera);
      const streaming = sheets.update(
        sightings.filter(({stand}) => stand),
        {height: eye.y, isStill},
      );
      booths.update(sightings);
      pins.update(sightings);
      building.update(eye);
      signs.update(eye, frustum);
      return streaming;
    },
  };
}
