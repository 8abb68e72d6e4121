import {useTranslation} from 'react-i18next';
import ArrowLeftIcon from 'react-native-heroicons/outline/ArrowLeftIcon';
import IconButton from './IconButton';

export default function BackButton({onPress}) {
  const {t} = useTranslation();
  return (
    <IconButton
      directed
      variant="onNavy"
      icon={ArrowLeftIcon}
      label={t('common.back')}
      onPress={onPress}
    />
  );
}
