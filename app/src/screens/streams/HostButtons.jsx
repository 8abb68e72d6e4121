import {useTranslation} from 'react-i18next';
import Banner from '../../components/ui/Banner';

/** The studio and the booth need a browser, so the phone app only says where they are. */
export default function HostButtons({seminar}) {
  const {t} = useTranslation();
  return (
    (seminar.isHost || Boolean(seminar.interprets)) &&
    seminar.state !== 'ended' && <Banner message={t('streams.useBrowser')} />
  );
}
