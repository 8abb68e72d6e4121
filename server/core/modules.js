/** Parts of the core that have routes or socket events. Each has the shape of a feature. */
export const coreModules = [];
