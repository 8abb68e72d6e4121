import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import SettingsRow from '../../components/ui/SettingsRow';

export default function BlockedRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={NoSymbolIcon}
      label={t('privacy.blocked.title')}
      onPress={() => navigation.navigate('BlockedPeople')}
    />
  );
}
