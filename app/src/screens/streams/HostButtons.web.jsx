import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import VideoCameraIcon from 'react-native-heroicons/outline/VideoCameraIcon';
import Button from '../../components/ui/Button';

export default function HostButtons({seminar}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const open = screen => navigation.navigate(screen, {seminarId: seminar.id});
  return (
    <>
      {seminar.isHost && (
        <Button
          icon={VideoCameraIcon}
          label={t('streams.studio.open')}
          onPress={() => open('Studio')}
        />
      )}
      {Boolean(seminar.interprets) && seminar.state !== 'ended' && (
        <Button
          icon={LanguageIcon}
          label={t('streams.booth.open')}
          onPress={() => open('Booth')}
        />
      )}
    </>
  );
}
