import {useTranslation} from 'react-i18next';
import NotLiveBanner from '../../../components/NotLiveBanner';
import OfflineStrip from '../../../components/OfflineStrip';
import Banner from '../../../components/ui/Banner';
import Screen from '../../../components/ui/Screen';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import MessageBar from '../../chat/MessageBar';
import TopBar from './TopBar';

/** The screen around a stand or one of its products. Further props are `Screen`'s. */
export default function StandFrame({
  stand,
  product,
  saving,
  onShare,
  ...props
}) {
  const {t} = useTranslation();
  const isOwn = useCurrentEvent().exhibitorId === stand.id;
  const header = (
    <>
      <TopBar stand={stand} saving={saving} onShare={onShare} />
      <OfflineStrip />
      <NotLiveBanner />
      {!stand.published && (
        <Banner strip message={t('stands.stand.unpublished')} />
      )}
    </>
  );
  return (
    <Screen
      header={header}
      footer={!isOwn && <MessageBar stand={stand} product={product} />}
      {...props}
    />
  );
}
