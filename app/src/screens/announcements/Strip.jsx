import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import {localised} from '@exhibition/rules/languages';
import Banner from '../../components/ui/Banner';
import useAnnouncements from './useAnnouncements';

/** The newest unread announcement, under a tab's header. */
export default function Strip() {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {
    unread: [newest],
    markRead,
  } = useAnnouncements();
  return newest ? (
    <Banner
      strip
      onClose={() => markRead([newest])}
      tone="accent"
      icon={MegaphoneIcon}
      message={localised(newest, 'title', i18n.language)}
      action={{
        label: t('announcements.read'),
        onPress: () => navigation.navigate('Announcements'),
      }}
    />
  ) : null;
}
