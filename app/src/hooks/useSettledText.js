import {startTransition, useEffect, useState} from 'react';

// Longer than a thumb takes from one key to the next.
const TYPING_PAUSE = 400;

/** `text` as it was when the typing last paused. Clearing it counts at once. */
export default function useSettledText(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    // What a pause sets off is drawn in slices, so that the next key need not wait for it.
    const timer = setTimeout(
      () => startTransition(() => setSettled(text)),
      TYPING_PAUSE,
    );
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}
