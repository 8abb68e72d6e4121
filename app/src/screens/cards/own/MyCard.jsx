import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import QueryState from '../../../components/ui/QueryState';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useOwnCardQuery} from '../../../store/cards';
import {space} from '../../../theme';
import CardDetails from '../parts/CardDetails';
import CardFace from '../parts/CardFace';
import Columns from '../parts/Columns';
import SaveCardButton from '../parts/SaveCardButton';
import CardCode from './CardCode';
import Holders from './Holders';
import NoCard from './NoCard';
import Sharing from './Sharing';

export default function MyCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {eventId} = useCurrentEvent();
  const query = useOwnCardQuery({eventId});

  const face = card => (
    <CardFace card={card}>
      <CardCode />
      <View style={styles.buttons}>
        <Button
          compact
          icon={PencilIcon}
          label={t('cards.own.edit')}
          onPress={() => navigation.navigate('CardEditor')}
          style={styles.button}
        />
        <SaveCardButton
          card={card}
          icon={ShareIcon}
          label={t('cards.own.share')}
          style={styles.button}
        />
      </View>
    </CardFace>
  );

  if (query.error?.error === 'not_found') {
    return <NoCard />;
  }
  return (
    <QueryState query={query} skeleton="cards">
      {card => (
        <Columns start={face(card)}>
          <Card title={t('cards.own.details')}>
            <Text color="muted">{t('cards.own.detailsHint')}</Text>
            <CardDetails card={card} />
          </Card>
          <Sharing card={card} />
          <Holders />
        </Columns>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  button: {flexGrow: 1, maxWidth: '100%'},
});
