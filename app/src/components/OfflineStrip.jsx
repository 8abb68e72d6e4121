import {useTranslation} from 'react-i18next';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import useOnline from '../hooks/useOnline';
import Banner from './ui/Banner';

/** Shows while the server cannot be reached. `message` says what that means on this screen. */
export default function OfflineStrip({message}) {
  const {t} = useTranslation();
  return useOnline() ? null : (
    <Banner
      strip
      tone="warning"
      icon={SignalSlashIcon}
      message={message ?? t('events.offline')}
    />
  );
}
