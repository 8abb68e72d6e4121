import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {visitLog} from '../../services/visitLog';
import {decideView} from '../../store/hallView';
import {useSavedQuery} from '../../store/stands';
import {watchHall} from '../../store/standWatching';
import useHall from './useHall';

/** While an event is open, on whatever screen: the hall stays current and stored, and visits are sent. */
export default function HallKeeper() {
  const dispatch = useDispatch();
  const {eventId} = useCurrentEvent();
  const {language} = useTranslation().i18n;
  useHall();
  useSavedQuery({eventId});
  useEffect(
    () => dispatch(watchHall({eventId, language})),
    [dispatch, eventId, language],
  );
  useEffect(() => visitLog.keepSending(), []);
  useEffect(() => {
    dispatch(decideView());
  }, [dispatch]);
  return null;
}
