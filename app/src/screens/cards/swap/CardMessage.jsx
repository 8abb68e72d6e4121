import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useSession from '../../../hooks/useSession';
import {useSharedCardQuery} from '../../../store/cards';
import {radii, space} from '../../../theme';
import Person from '../parts/Person';

/** A card in a thread. The message only refers to it, so it shows as it is now. */
export default function CardMessage({message}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useSession();
  const {eventId} = useCurrentEvent();
  // One that waits in the outbox is one's own, and does not say whose yet.
  const userId = message.card.userId ?? user.id;
  const {data: card, error} = useSharedCardQuery({eventId, userId});

  if (error?.error === 'not_found') {
    return <Text color="muted">{t('cards.contact.gone')}</Text>;
  }
  return (
    <Tappable
      onPress={() => navigation.navigate('Contact', {userId})}
      style={styles.card}>
      <Person card={card ?? {name: message.senderName ?? user.name}} size={44}>
        <Text variant="pill" color="primary">
          {t('cards.swap.view')}
        </Text>
      </Person>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 230,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
});
