import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {keepPictures} from '../../platform/keepPictures';
import {fileSource} from '../../services/files';
import Unavailable from './parts/Unavailable';
import usePageTitle from './parts/usePageTitle';
import StandFrame from './stand/StandFrame';
import StandView from './StandView';
import {useVisitCounting} from './useCounting';
import useOpenStand from './useOpenStand';
import {useSavedStand} from './useSaved';
import useShare from './useShare';

function OpenStand({stand}) {
  const {t} = useTranslation();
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
  return (
    <StandFrame
      stand={stand}
      saving={{...saving, label}}
      onShare={share}
      width="full"
      padded={false}>
      <StandView stand={stand} />
    </StandFrame>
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
