import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import IconButton from '../../components/ui/IconButton';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {useNoticesInfiniteQuery} from '../../store/notices';

export default function Bell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {eventId} = useCurrentEvent();
  const {data} = useNoticesInfiniteQuery({eventId});
  return (
    <IconButton
      variant="onNavy"
      icon={BellIcon}
      label={t('notices.title')}
      badge={data?.pages[0].unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
