import {createPlacement} from './placement.js';

export const createStands = services => ({...createPlacement(services)});
