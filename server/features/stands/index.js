import {createStands} from './service.js';

export default {name: 'stands', createService: createStands};
