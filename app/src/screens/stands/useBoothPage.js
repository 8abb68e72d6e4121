import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {pageStand} from '../../components/hall/pageStand';
import useHallPage from '../../components/hall/useHallPage';
import {drawingFailed} from '../../store/hallView';

/** `useHallPage` for one booth, which follows `stand`. */
export default function useBoothPage(stand, on) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const page = useHallPage({
    label: t('stands.stand.booth', {company: stand.companyName}),
    on: {...on, unavailable: () => dispatch(drawingFailed())},
  });

  // As text, so that typing a description in the editor does not build the booth again.
  const look = JSON.stringify(pageStand(stand));
  const {send} = page;
  useEffect(() => {
    send?.('showBooth', {stand: JSON.parse(look)});
  }, [send, look]);
  return {...page, look};
}
