// What stands on the booths. Each piece takes the kit, a position and, if it has a front, a turn.
import {BOOTH} from '../dimensions.js';

const PLATFORM = 0.1;

/** The raised floor. `furnish` draws on top of it. */
export function platform(kit, {floor, edge}, furnish) {
  const size = [BOOTH.width, PLATFORM, BOOTH.depth];
  kit.box(edge, [0, 0, 0], size, {top: floor});
  kit.at([0, PLATFORM, 0], 0, furnish);
}

function laptop(kit, position, turn) {
  kit.at(position, turn, () => {
    kit.box('aluminium', [0, 0, 0], [0.34, 0.015, 0.24]);
    kit.box('aluminium', [0, 0, -0.12], [0.34, 0.23, 0.012]);
    kit.panel('litBanner', [0, 0.04, -0.12], [0.32, 0.16]);
  });
}

export function counter(kit, position, turn, {width = 1.6, body = 'primary'}) {
  kit.at(position, turn, () => {
    kit.upTo(0, () =>
      kit.soft('glow', [0, 0, 0], [width - 0.08, 0.07, 0.52], {radius: 0.16}),
    );
    kit.upTo(1, () => {
      kit.soft(body, [0, 0.07, 0], [width, 0.93, 0.6], {radius: 0.2});
      kit.soft(
        body === 'white' ? 'oak' : 'white',
        [0, 1, 0],
        [width + 0.08, 0.05, 0.68],
        {radius: 0.24},
      );
    });
    kit.panel('litLogo', [0, 0.28, 0.3], [0.52, 0.52]);
    laptop(kit, [width / 2 - 0.4, 1.05, 0], -20);
    kit.box('secondary', [0.4 - width / 2, 1.05, 0.05], [0.21, 0.04, 0.3]);
  });
}

function pedestal(kit, position, height, foot) {
  kit.upTo(0, () =>
    kit.turned('aluminium', position, [
      [foot, 0],
      [0.025, 0.04],
      [0.025, height],
    ]),
  );
}

export function stool(kit, [x, y, z], seat = 'secondary') {
  pedestal(kit, [x, y, z], 0.7, 0.2);
  kit.upTo(0, () =>
    kit.turned(
      seat,
      [x, y + 0.68, z],
      [
        [0.17, 0],
        [0.2, 0.06],
        [0.16, 0.1],
      ],
    ),
  );
}

export function table(kit, [x, y, z], {height, radius, top = 'white'}) {
  pedestal(kit, [x, y, z], height, 0.24);
  kit.upTo(0, () => kit.drum(top, [x, y + height, z], radius, 0.035));
}

export function chair(kit, position, turn, shell) {
  kit.at(position, turn, () => {
    kit.box(shell, [0, 0.42, 0], [0.44, 0.05, 0.44]);
    kit.box(shell, [0, 0.52, -0.22], [0.44, 0.38, 0.04]);
    for (const x of [-0.19, 0.19]) {
      kit.rod('black', [x * 1.1, 0, 0.22], [x, 0.42, 0.17], 0.028);
      kit.rod('black', [x * 1.1, 0, -0.26], [x, 0.54, -0.2], 0.028);
    }
  });
}

export function sofa(kit, position, turn, {seats, cloth, cushion}) {
  const width = seats * 0.68;
  const padded = (finish, place, size) =>
    kit.soft(finish, place, size, {radius: 0.07, bevel: 0.05});
  kit.at(position, turn, () =>
    kit.upTo(1, () => {
      kit.box(cloth, [0, 0.08, 0], [width + 0.1, 0.2, 0.76]);
      padded(cloth, [0, 0.08, -0.34], [width + 0.3, 0.74, 0.2]);
      for (const side of [-1, 1]) {
        padded(
          cloth,
          [side * (width / 2 + 0.08), 0.08, 0.04],
          [0.17, 0.52, 0.76],
        );
      }
      kit.upTo(0, () => {
        for (let seat = 0; seat < seats; seat++) {
          const x = (seat + 0.5) * 0.68 - width / 2;
          padded(cloth, [x, 0.28, 0.09], [0.67, 0.17, 0.66]);
        }
        kit.at([0.3 - width / 2, 0.45, -0.14], 14, () =>
          padded(cushion, [0, 0, 0], [0.42, 0.36, 0.15]),
        );
      });
    }),
  );
}

const GOLDEN_ANGLE = 137.5;

/** Leaves in a spiral, the inner ones taller and more upright. */
export function foliage(kit, position, {length, leaves}) {
  for (let n = 0; n < leaves; n++) {
    const outwards = n / leaves;
    kit.upTo(n % 3 === 0 ? 1 : 0, () =>
      kit.at(position, n * GOLDEN_ANGLE + position[0] * 90, () =>
        kit.frond(n % 2 ? 'leaf' : 'youngLeaf', {
          length: length * (1 - 0.5 * outwards),
          width: length * 0.13,
          lean: 8 + 58 * outwards,
        }),
      ),
    );
  }
}

export function plant(kit, [x, y, z], {pot = 'white', length = 1.15} = {}) {
  const outline = [
    [0.16, 0],
    [0.23, 0.58],
  ];
  kit.turned(pot, [x, y, z], outline, {top: 'soil'});
  foliage(kit, [x, y + 0.55, z], {length, leaves: 20});
}

/** A picture in a frame that stands out from the wall at `z`. */
export function framed(kit, picture, [x, y, z], [width, height], frame) {
  kit.upTo(width > 1.5 ? 1 : 0, () =>
    kit.box(
      frame,
      [x, y - 0.04, z + 0.03],
      [width + 0.08, height + 0.08, 0.06],
    ),
  );
  kit.panel(picture, [x, y, z + 0.06], [width, height]);
}

/** A product's picture in a light box on a plinth. */
export function showcase(kit, position, turn, {product, height = 0.85}) {
  kit.at(position, turn, () => {
    kit.box('white', [0, 0, 0], [0.62, height, 0.5]);
    kit.panel('secondary', [0, height - 0.14, 0.25], [0.62, 0.05]);
    kit.box('black', [0, height, 0], [0.62, 0.62, 0.07]);
    for (const side of [0, 180]) {
      kit.at([0, height + 0.03, 0], side, () =>
        kit.panel(`product${product}`, [0, 0, 0.035], [0.56, 0.56]),
      );
    }
  });
}

export function leafletRack(kit, position, turn) {
  kit.at(position, turn, () => {
    kit.box('aluminium', [0, 0, 0], [0.36, 0.03, 0.3]);
    kit.box('aluminium', [0, 0, -0.04], [0.32, 1.45, 0.025]);
    [1, 2, 3].forEach(n => {
      const y = 0.05 + n * 0.35;
      kit.panel(`product${n}`, [0, y, -0.02], [0.26, 0.26]);
      kit.box('white', [0, y - 0.03, 0], [0.32, 0.05, 0.05]);
    });
  });
}

/** A lamp at `from` that shines on `to`, on an arm from `mount`. */
export function spotlight(kit, {mount, from, to, size = 0.1, ...beam}) {
  const distance = Math.hypot(...to.map((value, n) => value - from[n]));
  const ahead = length =>
    from.map((value, n) => value + ((to[n] - value) * length) / distance);
  kit.upTo(0, () => {
    kit.rod('black', mount, from, 0.025);
    kit.rod('black', ahead(-size * 0.7), ahead(size), size * 1.2);
    kit.rod('lamp', ahead(size), ahead(size * 1.3), size);
  });
  kit.light(ahead(size * 1.5), to, beam);
}

/** Lamps on arms along the top of a wall that faces +z. */
export function wallWashers(kit, xs, {top, z}) {
  for (const x of xs) {
    spotlight(kit, {
      mount: [x, top, z],
      from: [x, top + 0.08, z + 0.55],
      to: [x, top - 1.1, z],
      power: 0.9,
    });
  }
}

export function pendant(kit, [x, y, z], ceiling) {
  kit.upTo(0, () => {
    kit.rod('black', [x, y + 0.2, z], [x, ceiling, z], 0.014);
    kit.turned(
      'lamp',
      [x, y - 0.07, z],
      [
        [0.02, 0],
        [0.15, 0.07],
      ],
    );
    kit.turned(
      'secondary',
      [x, y, z],
      [
        [0.22, 0],
        [0.16, 0.14],
        [0.03, 0.22],
      ],
    );
  });
  kit.light([x, y - 0.1, z], [x, 0, z], {power: 0.45, spread: 50});
}

/** A triangular lattice from `from` to `to`. `chords` are its three offsets from that line. */
export function truss(kit, from, to, chords) {
  const length = Math.hypot(...to.map((value, n) => value - from[n]));
  const bays = Math.round(length / 0.42);
  const point = (chord, bay) =>
    from.map(
      (value, n) => value + ((to[n] - value) * bay) / bays + chords[chord][n],
    );
  for (const chord of [0, 1, 2]) {
    kit.upTo(1, () =>
      kit.rod('aluminium', point(chord, 0), point(chord, bays), 0.055),
    );
  }
  for (let bay = 0; bay < bays; bay++) {
    for (const chord of [1, 2]) {
      const [start, end] = bay % 2 ? [0, chord] : [chord, 0];
      kit.rod('aluminium', point(start, bay), point(end, bay + 1), 0.026);
    }
  }
}

/** Dresses the outside of a back wall at `z`, since the next aisle sees it. */
export function rearGraphics(kit, z, height) {
  kit.at([0, 0, z], 180, () =>
    kit.upTo(1, () => {
      kit.panel('name', [0, height - 0.72, 0.012], [4.4, 0.55]);
      kit.panel('banner', [0.8, height - 2.25, 0.012], [2.8, 1.4]);
      kit.panel('logo', [-1.5, height - 2.25, 0.012], [1.4, 1.4]);
    }),
  );
}
