import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import IconButton from '../../components/ui/IconButton';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {useNoticesInfiniteQuery} from '../../store/notices';
import useAnnouncements from '../announcements/useAnnouncements';

export default function Bell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {eventId} = useCurrentEvent();
  const {data} = useNoticesInfiniteQuery({eventId});
  const {unread} = useAnnouncements();
  return (
    <IconButton
      variant="onNavy"
      icon={BellIcon}
      label={t('notices.title')}
      badge={(data?.pages[0].unread ?? 0) + unread.length}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
