import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useStore} from 'react-redux';
import {pageStand} from '../../../components/hall/pageStand';
import useHallPage from '../../../components/hall/useHallPage';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {placeReached, selectPlace} from '../../../store/hallView';

/** `useHallPage` for the whole hall: it follows `stands`, and starts where the visitor last stood. */
export default function useWalkablePage({stands, categoryNames, texts, on}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const title = useCurrentEvent().event.name;
  const page = useHallPage({
    label: t('stands.floor.label'),
    texts,
    on: {...on, place: ({place}) => dispatch(placeReached(place))},
  });

  const {send} = page;
  useEffect(() => {
    send?.('showHall', {
      title,
      stands: stands.map(stand =>
        pageStand(stand, categoryNames.get(stand.category)),
      ),
      place: selectPlace(store.getState()) ?? undefined,
    });
  }, [send, title, stands, categoryNames, store]);
  return page;
}
