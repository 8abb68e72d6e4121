// Streams sheets in by distance: large ones for the nearest stands, small ones for the next.
import {createAtlas} from './atlas.js';
import {SHEET, paintSheet, picturesOf} from './sheet.js';

// On foot, far stands are hidden by near ones. From higher up, small sheets reach further.
const TIERS = [
  {isNear: true, reach: () => 26, scale: 1, columns: 2, rows: 3},
  {
    isNear: false,
    reach: height => 55 + Math.min(height, 95),
    scale: 1 / 4,
    columns: 8,
    rows: 12,
  },
];

/** Milliseconds of painting in one frame, after which the rest waits for the next. */
const PAINT_TIME = {moving: 4, still: 30};

const looks = new WeakMap();

/** Everything that a sheet shows, so that an edit gets a new one. */
function lookOf(stand) {
  if (!looks.has(stand)) {
    const {companyName, colorPrimary, colorSecondary} = stand;
    const shown = [companyName, colorPrimary, colorSecondary];
    looks.set(stand, JSON.stringify([...shown, picturesOf(stand, true)]));
  }
  return looks.get(stand);
}

export function createSheets(renderer, pictures) {
  const tiers = TIERS.map(({scale, columns, rows, ...tier}) => ({
    ...tier,
    atlas: createAtlas(renderer, {
      width: SHEET.width * scale,
      height: SHEET.height * scale,
      columns,
      rows,
    }),
  }));

  return {
    textures: tiers.map(({atlas}) => atlas.texture),

    /**
     * `sightings` are the stands in view, nearest first. Each gains the best `sheet` that is
     * painted. Gives the pictures that are `needed`, whether painting `isBehind`, and whether
     * every sheet `isWhole`.
     */
    update(sightings, {height, isStill}) {
      const deadline =
        performance.now() + PAINT_TIME[isStill ? 'still' : 'moving'];
      const needed = [];
      let isBehind = false;
      let isWhole = true;
      // Small sheets first: they are quick, and stand in for the large ones.
      for (const {atlas, isNear, reach} of [...tiers].reverse()) {
        const chosen = sightings
          .filter(({distance}) => distance < reach(height))
          .slice(0, atlas.capacity);
        const tiles = atlas.hold(chosen.map(({stand}) => lookOf(stand)));
        chosen.forEach((sighting, n) => {
          const {stand, sheet, distance} = sighting;
          const tile = tiles[n];
          const wanted = picturesOf(stand, isNear);
          if (tile.content !== 'whole') {
            const images = wanted.map(pictures.get);
            const content = images.includes(undefined) ? 'name' : 'whole';
            const isDue = content === 'whole' || !(isNear || tile.content);
            if (isDue && performance.now() < deadline) {
              atlas.paint(tile, content, pen => paintSheet(pen, stand, images));
            } else {
              isBehind ||= isDue;
            }
          }
          isWhole &&= tile.content === 'whole';
          // Near pictures stay at hand, so that new colours in the editor show at once.
          if (isNear || tile.content !== 'whole') {
            needed.push({wanted, distance: isNear ? distance + 10 : distance});
          }
          sighting.sheet = tile.content ? {area: tile.area, isNear} : sheet;
        });
      }
      needed.sort((a, b) => a.distance - b.distance);
      return {needed: needed.flatMap(({wanted}) => wanted), isBehind, isWhole};
    },
  };
}
