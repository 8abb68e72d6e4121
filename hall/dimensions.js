// Sizes in metres that the models and the page share. A booth stands on the origin and faces +z.

export const BOOTH = {width: 6, depth: 4.5};
export const ROOF = 10;

/** The seating that fills a gap between stands. */
export const REST_AREA = 'rest';

/** The scenes of each model file, from the most detailed. */
export const LEVELS = ['near', 'middle', 'far'];

/** White in a model's light map means this much light. */
export const BRIGHTEST = 1.3;
