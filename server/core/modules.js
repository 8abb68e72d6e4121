import files from './files/index.js';
import {createPresence} from './presence.js';

/** Parts of the core that have routes or need closing. Each has the shape of a feature. */
export const coreModules = [
  files,
  {name: 'presence', createService: createPresence},
];
