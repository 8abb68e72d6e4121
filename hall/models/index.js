import {corner} from './booths/corner.js';
import {island} from './booths/island.js';
import {lounge} from './booths/lounge.js';
import {rest} from './booths/rest.js';
import {shell} from './booths/shell.js';
import {theatre} from './booths/theatre.js';
import {tower} from './booths/tower.js';
import {toGlb} from './gltf.js';
import {createKit} from './kit.js';

const DRAWINGS = {shell, corner, island, tower, lounge, theatre, rest};

/** The bytes of that model's .glb file. */
export function buildModel(name) {
  const kit = createKit();
  DRAWINGS[name](kit);
  return toGlb(kit.model);
}
