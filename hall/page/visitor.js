// Where the visitor is and looks, on foot or from above, and how they get elsewhere.
import {MathUtils} from 'three';
import {BOOTH} from '../dimensions.js';
import {AISLE} from './floorPlan.js';
import {halfView, orbit, unwound} from './lens.js';

const {clamp, lerp, smoothstep} = MathUtils;

const EYE = 1.7;
const LEVEL = {pitch: 0.06, zoom: 1};
const ZOOM = [0.8, 3];
const ABOVE = {pitch: -0.85, zoom: 1.6};
const DISTANCE = [20, 330];
/** A large hall is first shown from no further than stands can be told apart. */
const FIRST_DISTANCE = 120;
const OVER_BOOTHS = 5.5;
const WALKING_SPEED = 5;
const TURNING_SPEED = 1.7;
const NUMBERS = ['x', 'z', 'yaw', 'pitch', 'zoom', 'distance'];

/** Keeps `value ± half` between the limits, or in their middle if it cannot fit. */
const within = (value, half, [low, high]) =>
  high - low < 2 * half
    ? (low + high) / 2
    : clamp(value, low + half, high - half);

const poseAt = place =>
  place.overview
    ? orbit(place, {...place, ...ABOVE})
    : {
        x: place.x,
        y: EYE,
        z: place.z,
        yaw: place.yaw,
        pitch: place.pitch,
        zoom: place.zoom,
      };

/** `view` gives the `aspect` of the screen, and whether the visitor wants `reducedMotion`. */
export function createVisitor(firstPlan, saved, view) {
  let plan = firstPlan;
  let place = NUMBERS.every(key => Number.isFinite(saved?.[key]))
    ? saved
    : {...plan.entrance, ...LEVEL, yaw: 0, distance: 60, overview: false};
  let journey;

  function pose() {
    const to = poseAt(place);
    if (!journey) {
      return to;
    }
    const {from, done, lift} = journey;
    const eased = smoothstep(done, 0, 1);
    to.yaw = unwound(to.yaw, from.yaw);
    const between = Object.fromEntries(
      Object.keys(to).map(key => [key, lerp(from[key], to[key], eased)]),
    );
    between.y += lift * Math.sin(Math.PI * done) ** 0.6;
    return between;
  }

  function travel(changes, {lift = 0} = {}) {
    const from = pose();
    place = {...place, ...changes};
    const metres = Math.hypot(place.x - from.x, place.z - from.z);
    const seconds = clamp(0.35 + metres / 14, 0.5, 1.6);
    journey = view.reducedMotion ? undefined : {from, seconds, lift, done: 0};
  }

  const land = (spot, changes) =>
    travel({...plan.nearestFree(spot), ...LEVEL, overview: false, ...changes});

  /** Moves by metres to the right and ahead. On foot, one slides along what is in the way. */
  function shift(right, ahead) {
    const [sin, cos] = [Math.sin(place.yaw), Math.cos(place.yaw)];
    const x = place.x + right * cos - ahead * sin;
    const z = place.z - right * sin - ahead * cos;
    if (place.overview) {
      const {bounds} = plan;
      place = {
        ...place,
        x: clamp(x, bounds.left, bounds.right),
        z: clamp(z, bounds.back, bounds.front),
      };
    } else {
      const across = plan.walk(place, {x, z: place.z});
      place = {...place, ...plan.walk(across, {x: across.x, z})};
    }
  }

  function replan(next) {
    plan = next;
    if (!place.overview && !plan.isFree(place.x, place.z)) {
      place = {...place, ...plan.nearestFree(place)};
    }
  }
  replan(plan);

  function rise() {
    const {left, right, back} = plan.bounds;
    const front = plan.entrance.z;
    const {across, up} = halfView(view.aspect);
    // The floor that is in view to each side, and ahead or behind, for each metre of distance.
    const [wide, deep] = [across / ABOVE.zoom, (1.15 * up) / ABOVE.zoom];
    const whole = Math.max((right - left) / wide, (front - back) / deep) / 2;
    const distance = clamp(whole, DISTANCE[0], FIRST_DISTANCE);
    travel({
      overview: true,
      yaw: 0,
      distance,
      x: within(place.x, wide * distance, [left, right]),
      z: within(place.z, deep * distance, [back, front]),
      cameFrom: {x: place.x, z: place.z, yaw: place.yaw},
    });
  }

  return {
    pose,
    replan,
    place: () => place,
    isTravelling: () => Boolean(journey),

    advance(seconds) {
      if (journey) {
        journey.done += seconds / journey.seconds;
        journey = journey.done < 1 ? journey : undefined;
      }
    },

    /** The scene follows the finger. Distances are in heights of the screen. */
    drag(right, down) {
      const span = 2 * halfView(view.aspect).up;
      if (place.overview) {
        const metres = (span * place.distance) / ABOVE.zoom;
        shift(-right * metres, (down * metres) / Math.sin(-ABOVE.pitch));
      } else {
        const turn = span / place.zoom;
        place = {
          ...place,
          yaw: place.yaw + right * turn,
          pitch: clamp(place.pitch + down * turn, -0.9, 0.9),
        };
      }
    },

    zoom(factor) {
      place = place.overview
        ? {...place, distance: clamp(place.distance / factor, ...DISTANCE)}
        : {...place, zoom: clamp(place.zoom * factor, ...ZOOM)};
    },

    /** Held keys: each of `right`, `ahead` and `turn` is -1, 0 or 1. */
    steer({right, ahead, turn}, seconds) {
      const metres =
        seconds * (place.overview ? place.distance / 2 : WALKING_SPEED);
      place = {...place, yaw: place.yaw - turn * TURNING_SPEED * seconds};
      shift(right * metres, ahead * metres);
    },

    walkTo(spot) {
      if (place.overview) {
        land(spot);
      } else {
        const from = pose();
        travel(
          plan.isFree(from.x, from.z)
            ? plan.walk(from, spot)
            : plan.nearestFree(spot),
        );
      }
    },

    goTo({x, z}) {
      const gap = AISLE - 0.8;
      const spot = {x, z: z + BOOTH.depth / 2 + gap};
      const fitting =
        (halfView(view.aspect).across * gap) / (BOOTH.width * 0.54);
      const zoom = clamp(fitting, ZOOM[0], 1);
      const reached = plan.walk(place, spot);
      const isClear =
        place.overview || Math.hypot(reached.x - x, reached.z - spot.z) < 0.1;
      travel(
        {...spot, ...LEVEL, zoom, yaw: 0, overview: false},
        {lift: isClear ? 0 : OVER_BOOTHS},
      );
    },

    setOverview(on) {
      if (on && !place.overview) {
        rise();
      } else if (!on && place.overview) {
        land(place.cameFrom ?? place, {yaw: place.cameFrom?.yaw ?? 0});
      }
    },

    /** Arrives at once, as after taking off a headset. */
    standAt(spot, yaw) {
      land(spot, {yaw});
      journey = undefined;
    },
  };
}
