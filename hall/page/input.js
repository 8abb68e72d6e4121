// Fingers, mouse and keys, as drags, zooms, taps and steering.

/** Pixels that a finger may slip and still tap. */
const SLIP = 8;

// By position, so that they stay together on any keyboard layout.
const STEERING = {
  ahead: [
    ['ArrowDown', 'KeyS'],
    ['ArrowUp', 'KeyW'],
  ],
  right: [['KeyA'], ['KeyD']],
  turn: [['ArrowLeft'], ['ArrowRight']],
};
const STEERING_KEYS = Object.values(STEERING).flat(2);
const ZOOM_KEYS = {'+': 1.25, '=': 1.25, '-': 0.8};

/** `on.zoom`, `on.tap` and `on.steer` are called only while `isWalking()`. */
export function listen(canvas, isWalking, on) {
  const pointers = new Map();
  const held = new Set();
  let pressedAt;

  const spotOf = ({clientX, clientY}) => ({x: clientX, y: clientY});
  const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
  const inView = ({x, y}) => ({
    x: (2 * x) / canvas.clientWidth - 1,
    y: 1 - (2 * y) / canvas.clientHeight,
  });

  canvas.addEventListener('pointerdown', event => {
    if (event.button === 0) {
      canvas.setPointerCapture(event.pointerId);
      pointers.set(event.pointerId, spotOf(event));
      pressedAt = pointers.size === 1 ? spotOf(event) : undefined;
    }
  });

  canvas.addEventListener('pointermove', event => {
    const [before, now] = [pointers.get(event.pointerId), spotOf(event)];
    if (!before) {
      on.hover(inView(now));
      return;
    }
    if (pressedAt && apart(pressedAt, now) < SLIP) {
      return;
    }
    pressedAt = undefined;
    const other = [...pointers.values()].find(spot => spot !== before);
    pointers.set(event.pointerId, now);
    if (!other) {
      const {clientHeight} = canvas;
      on.drag(
        (now.x - before.x) / clientHeight,
        (now.y - before.y) / clientHeight,
      );
    } else if (isWalking() && apart(before, other) > 0) {
      on.zoom(apart(now, other) / apart(before, other));
    }
  });

  for (const type of ['pointerup', 'pointercancel']) {
    canvas.addEventListener(type, event => {
      pointers.delete(event.pointerId);
      if (type === 'pointerup' && pressedAt && isWalking()) {
        on.tap(inView(pressedAt));
      }
      pressedAt = undefined;
      on.release();
    });
  }

  canvas.addEventListener(
    'wheel',
    event => {
      if (isWalking()) {
        event.preventDefault();
        on.zoom(Math.exp(-event.deltaY / 600));
      }
    },
    {passive: false},
  );

  canvas.addEventListener('keydown', event => {
    if (!isWalking() || event.ctrlKey || event.metaKey || event.altKey) {
      return;
    }
    if (STEERING_KEYS.includes(event.code)) {
      event.preventDefault();
      held.add(event.code);
      on.steer();
    } else if (ZOOM_KEYS[event.key]) {
      on.zoom(ZOOM_KEYS[event.key]);
    } else if (event.key === 'Enter') {
      on.tap({x: 0, y: 0});
    }
  });
  canvas.addEventListener('keyup', event => held.delete(event.code));
  canvas.addEventListener('blur', () => held.clear());

  return {
    isPressed: () => pointers.size > 0,

    /** `{ahead, right, turn}` while any of the keys is down. */
    steering() {
      const isDown = keys => Number(keys.some(key => held.has(key)));
      const axes = Object.entries(STEERING).map(([axis, [less, more]]) => [
        axis,
        isDown(more) - isDown(less),
      ]);
      return held.size > 0 ? Object.fromEntries(axes) : undefined;
    },
  };
}
