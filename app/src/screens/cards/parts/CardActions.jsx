import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';
import {dialAddress, mailAddress} from '@exhibition/rules/cards';
import {toast} from '../../../components/ui/toast';
import ActionDisc from '../../stands/ActionDisc';
import DiscRow from '../../stands/DiscRow';

/** The ways to reach a card's owner. `thread` is the Thread screen's parameters, if chat is open to them. */
export default function CardActions({card, thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const open = url => () =>
    Linking.openURL(url).catch(() => toast.error(t('cards.contact.noApp')));

  const actions = [
    thread && [
      'chat',
      ChatBubbleOvalLeftIcon,
      () => navigation.navigate('Thread', thread),
    ],
    card.phone && ['call', PhoneIcon, open(dialAddress(card.phone))],
    card.email && ['mail', EnvelopeIcon, open(mailAddress(card.email))],
    card.website && ['web', GlobeAltIcon, open(card.website)],
  ].filter(Boolean);

  return (
    <DiscRow>
      {actions.map(([name, icon, onPress]) => (
        <ActionDisc
          key={name}
          icon={icon}
          label={t(`cards.contact.action.${name}`)}
          onPress={onPress}
        />
      ))}
    </DiscRow>
  );
}
