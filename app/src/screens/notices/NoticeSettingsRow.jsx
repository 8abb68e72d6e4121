import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import SettingsRow from '../../components/ui/SettingsRow';

export default function NoticeSettingsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={BellIcon}
      label={t('notices.settings.title')}
      onPress={() => navigation.navigate('NoticeSettings')}
    />
  );
}
