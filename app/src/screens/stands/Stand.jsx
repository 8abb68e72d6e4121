import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import NotLiveBanner from '../../components/NotLiveBanner';
import OfflineStrip from '../../components/OfflineStrip';
import Banner from '../../components/ui/Banner';
import Screen from '../../components/ui/Screen';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {keepPictures} from '../../platform/keepPictures';
import {fileSource} from '../../services/files';
import MessageBar from '../chat/MessageBar';
import Unavailable from './parts/Unavailable';
import usePageTitle from './parts/usePageTitle';
import TopBar from './stand/TopBar';
import StandView from './StandView';
import {useVisitCounting} from './useCounting';
import useOpenStand from './useOpenStand';
import {useSavedStand} from './useSaved';
import useShare from './useShare';

function OpenStand({stand}) {
  const {t} = useTranslation();
  const {exhibitorId} = useCurrentEvent();
  const saving = useSavedStand(stand);
  const share = useShare(stand.companyName, `stands/${stand.id}`);
  usePageTitle(stand.companyName);
  useVisitCounting(stand.id);

  // Products further down are never drawn unless asked for, and should still show offline.
  useEffect(
    () =>
      keepPictures(
        stand.products.flatMap(
          ({imageUrl}) => fileSource(imageUrl, 'thumb')?.uri ?? [],
        ),
      ),
    [stand.products],
  );

  const label = saving.isSaved
    ? t('stands.saved.removeStand')
    : t('stands.saved.addStand');
  const header = (
    <>
      <TopBar
        stand={stand}
        title={stand.companyName}
        saving={{...saving, label}}
        onShare={share}
      />
      <OfflineStrip />
      <NotLiveBanner />
      {!stand.published && (
        <Banner strip message={t('stands.stand.unpublished')} />
      )}
    </>
  );
  return (
    <Screen
      width="full"
      padded={false}
      header={header}
      footer={stand.id !== exhibitorId && <MessageBar stand={stand} />}>
      <StandView stand={stand} />
    </Screen>
  );
}

export default function Stand({route}) {
  const {t} = useTranslation();
  const query = useOpenStand(route.params.exhibitorId);
  return query.data ? (
    <OpenStand key={query.data.id} stand={query.data} />
  ) : (
    <Unavailable
      title={t('stands.stand.title')}
      query={query}
      gone={{title: t('stands.stand.gone'), hint: t('stands.stand.goneHint')}}
    />
  );
}
