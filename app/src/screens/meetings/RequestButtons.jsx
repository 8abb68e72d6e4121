import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import IconButton from '../../components/ui/IconButton';
import ActionDisc from '../stands/ActionDisc';

function useRequestButton(standId) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    icon: CalendarDaysIcon,
    label: t('meetings.request.title'),
    onPress: () => navigation.navigate('MeetingRequest', {standId}),
  };
}

export function StandAction({stand}) {
  return <ActionDisc {...useRequestButton(stand.id)} />;
}

export function ThreadAction({exhibitorId}) {
  const button = useRequestButton(exhibitorId);
  return exhibitorId ? <IconButton variant="onNavy" {...button} /> : null;
}
