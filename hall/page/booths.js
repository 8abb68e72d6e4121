// Draws the booths in view: one call for each model and level of detail.
import {Group} from 'three';
import {REST_AREA} from '../dimensions.js';
import {boothMaterial} from './boothMaterial.js';
import {chooseLevels} from './detail.js';
import {createInstances} from './instances.js';
import {TEMPLATES, flatCard, loadModel} from './models.js';

/** The building, signs and pins take less than 7,000 more. */
const TRIANGLES = 43_000;
const CAPACITY = [48, 192, 2304];
const LAYOUT = {place: 4, primary: 3, secondary: 3, tile: 4};
const NO_TILE = [0, 0, 0, 0];

export const modelOf = stand =>
  stand ? TEMPLATES[stand.template - 1] : REST_AREA;

export function createBooths(sheetTextures) {
  const group = new Group();
  const loading = new Map();
  const models = new Map();

  function install(name, {levels, lightMap, isBroken}) {
    const material = boothMaterial(lightMap, sheetTextures);
    const batches = levels.map((shape, level) => {
      const batch = createInstances(shape, material, {
        layout: LAYOUT,
        capacity: CAPACITY[level],
      });
      // Near things first, so that what they hide is not shaded.
      batch.mesh.renderOrder = level - levels.length;
      group.add(batch.mesh);
      return batch;
    });
    const costs = levels.map(shape => shape.index.count / 3);
    models.set(name, {batches, costs, isBroken});
  }

  async function load(name) {
    try {
      install(name, await loadModel(name));
    } catch {
      install(name, {...flatCard(), isBroken: true});
    }
  }

  return {
    group,

    /** Loads those of the models that are new, and gives the names of the broken ones. */
    async prepare(names) {
      for (const name of names.filter(each => !loading.has(each))) {
        loading.set(name, load(name));
      }
      await Promise.all(names.map(name => loading.get(name)));
      return names.filter(name => models.get(name).isBroken);
    },

    /** `sightings` are the plots in view, nearest first. */
    update(sightings) {
      models.forEach(({batches}) => batches.forEach(batch => batch.clear()));
      const shown = sightings
        .map(sighting => ({
          ...sighting,
          ...models.get(modelOf(sighting.stand)),
        }))
        .filter(({stand, isBroken}) => stand || !isBroken);
      chooseLevels(shown, TRIANGLES).forEach((level, n) => {
        const {x, z, colours, sheet, isDimmed, batches} = shown[n];
        batches[level].add(
          x,
          z,
          isDimmed ? 1 : 0,
          sheet ? 1 + Number(sheet.isNear) : 0,
          ...colours,
          ...(sheet?.area ?? NO_TILE),
        );
      });
    },
  };
}
