import {useState} from 'react';
import {QUERY_LENGTH} from '@exhibition/rules/standSearch';
import useSettledText from '../../hooks/useSettledText';

/** `box` is the props of a `SearchBox`, and `q` its text once the typing has paused. */
export default function useSearch() {
  const [value, onChangeText] = useState('');
  const q = useSettledText(value.trim().slice(0, QUERY_LENGTH));
  return {q, box: {value, onChangeText}};
}
