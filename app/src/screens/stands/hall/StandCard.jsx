import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import {useSelector} from 'react-redux';
import {positionLabel} from '@exhibition/rules/hall';
import ListCard from '../../../components/ui/ListCard';
import StatusPill from '../../../components/ui/StatusPill';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {selectStaffCounts} from '../../../store/standWatching';
import FlatCard from '../FlatCard';
import useThumbnail from '../parts/useThumbnail';

export default memo(function StandCard({stand, categoryName, ways}) {
  const {t} = useTranslation();
  const {exhibitorId} = useCurrentEvent();
  const thumbnail = useThumbnail();
  const staffOnline = useSelector(state => selectStaffCounts(state)[stand.id]);
  const {id, companyName, bannerUrl, productImages, productCount} = stand;

  const edit = {
    label: t('stands.stand.edit'),
    icon: PencilSquareIcon,
    onPress: ways.toEditor,
  };
  const chat = {
    label: t('stands.stand.chat'),
    'aria-label': t('stands.hall.chatWith', {company: companyName}),
    icon: ChatBubbleOvalLeftIcon,
    onPress: () => ways.toChat(id),
  };
  return (
    <ListCard
      title={companyName}
      logo={thumbnail(stand.logoUrl)}
      tags={[
        {label: categoryName},
        {label: positionLabel(stand), icon: MapPinIcon},
      ].filter(tag => tag.label)}
      end={
        staffOnline > 0 && (
          <StatusPill
            tone="success"
            label={t('stands.hall.online', {number: staffOnline})}
          />
        )
      }
      highlight={
        stand.newestProduct && t('stands.hall.newest', stand.newestProduct)
      }
      pictures={[bannerUrl, ...productImages].filter(Boolean).map(thumbnail)}
      morePictures={productCount - productImages.length}
      cover={<FlatCard stand={stand} />}
      description={stand.excerpt}
      action={id === exhibitorId ? edit : chat}
      onPress={() => ways.toStand(id)}
    />
  );
});
