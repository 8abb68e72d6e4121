import {useEffect, useState} from 'react';

const TYPING_PAUSE = 250;

/** `text` as it was when the typing last paused. Clearing it counts at once. */
export default function useSettledText(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE, text);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}
