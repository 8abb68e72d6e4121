import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {selectViewers, watchSeminar} from '../../store/seminarQuestions';

/** Attends a seminar while the screen is in front, and gives its number of viewers. */
export default function useAudience(seminarId) {
  const dispatch = useDispatch();
  const {eventId} = useCurrentEvent();
  const isFocused = useIsFocused();
  useEffect(
    () =>
      isFocused ? dispatch(watchSeminar({eventId, seminarId})) : undefined,
    [dispatch, eventId, seminarId, isFocused],
  );
  return useSelector(state => selectViewers(state, seminarId));
}
