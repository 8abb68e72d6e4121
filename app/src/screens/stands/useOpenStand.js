import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {useStandQuery} from '../../store/stands';
import {watchStand} from '../../store/standWatching';

/** A stand's query, which follows the server while its screen is in front. */
export default function useOpenStand(exhibitorId) {
  const dispatch = useDispatch();
  const {eventId} = useCurrentEvent();
  const query = useStandQuery({eventId, exhibitorId});
  useFocusEffect(
    useCallback(
      () => dispatch(watchStand({eventId, exhibitorId})),
      [dispatch, eventId, exhibitorId],
    ),
  );
  // A link can swap the stand under an open screen, which must not go on showing the last one.
  return {...query, data: query.currentData};
}
