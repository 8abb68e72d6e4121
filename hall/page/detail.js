// Shares a fixed number of triangles among the booths in view.

/** Beyond these distances in metres, the near and the middle model add nothing. */
const REACH = [38, 110];

/** The near models may take this share of what is left once every booth has its far one. */
const NEAR_SHARE = 0.65;

/**
 * The level of detail of each sighting (`{distance, costs}`, nearest first), where `costs` are the
 * triangles at each level. The list ends early if the budget cannot show them all.
 */
export function chooseLevels(sightings, budget) {
  const levels = [];
  let left = budget;
  for (const {costs} of sightings) {
    if (costs[2] > left - budget / 4) {
      break;
    }
    left -= costs[2];
    levels.push(2);
  }
  for (const level of [0, 1]) {
    const reserve = level === 0 ? left * (1 - NEAR_SHARE) : 0;
    for (let n = 0; n < levels.length; n++) {
      const {distance, costs} = sightings[n];
      const extra = costs[level] - costs[2];
      if (levels[n] === 2) {
        if (distance > REACH[level] || extra > left - reserve) {
          break;
        }
        levels[n] = level;
        left -= extra;
      }
    }
  }
  return levels;
}
