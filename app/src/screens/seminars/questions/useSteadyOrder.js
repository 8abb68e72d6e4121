import {useEffect, useRef, useState} from 'react';
import {SECOND} from '@exhibition/rules/time';

const SETTLES_AFTER = 2 * SECOND;

/**
 * Keeps `ids` in their order while a finger is on the list and for a moment after, so that no
 * vote lands on the wrong row. Meanwhile new ids go last and those that leave keep their place.
 * Spread `handlers` on a view around the list, and call `nudge` when it scrolls.
 */
export default function useSteadyOrder(ids) {
  const [held, setHeld] = useState();
  const isTouched = useRef(false);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  const known = new Set(held);
  const shown = held ? [...held, ...ids.filter(id => !known.has(id))] : ids;
  if (held && shown.length > held.length) {
    setHeld(shown);
  }

  const release = () => setHeld(undefined);

  function nudge() {
    setHeld(earlier => earlier ?? shown);
    clearTimeout(timer.current);
    if (!isTouched.current) {
      timer.current = setTimeout(release, SETTLES_AFTER);
    }
  }

  const touch = isDown => () => {
    isTouched.current = isDown;
    nudge();
  };

  return {
    ids: shown,
    nudge,
    release,
    handlers: {
      onTouchStart: touch(true),
      onTouchEnd: touch(false),
      onTouchCancel: touch(false),
      onPointerMove: nudge,
      onFocus: nudge,
    },
  };
}
