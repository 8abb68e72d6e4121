import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {dotted} from '@exhibition/rules/formats';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import Row from '../parts/Row';
import {VIEWS} from '../stands/views';

const NAMES_SHOWN = 5;

/** The stands that visitors would miss or find unattended. Each card leads to the full list. */
export default function Attention({eventId, stands}) {
  const {t} = useTranslation('console');
  const navigation = useNavigation();
  return (
    <Row share={280}>
      {['unpublished', 'unstaffed'].map(view => {
        const found = stands.filter(VIEWS[view]);
        const title = t(`events.overview.${view}`, {
          number: found.length,
          total: stands.length,
        });
        return (
          <Card
            key={view}
            title={title}
            label={title}
            style={styles.card}
            onPress={() => navigation.navigate('Stands', {eventId, view})}>
            {found.length > 0 && (
              <Text userText color="muted" numberOfLines={2}>
                {dotted(
                  found.slice(0, NAMES_SHOWN).map(stand => stand.companyName),
                )}
                {found.length > NAMES_SHOWN && ' …'}
              </Text>
            )}
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
