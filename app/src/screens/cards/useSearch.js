import {useEffect, useState} from 'react';
import {QUERY_LENGTH} from '@exhibition/rules/standSearch';

const PAUSE_MS = 250;

/** `box` is the props of a `SearchBox`, and `q` its text once the typing has paused. */
export default function useSearch() {
  const [value, onChangeText] = useState('');
  const [q, setQ] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => setQ(value.trim().slice(0, QUERY_LENGTH)),
      PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [value]);

  return {q, box: {value, onChangeText}};
}
