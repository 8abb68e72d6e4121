import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import {confirm} from '../../../components/ui/confirm';
import RowText from '../../../components/ui/RowText';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useTime from '../../../hooks/useTime';
import {
  useCardHoldersQuery,
  useTakeCardBackMutation,
} from '../../../store/cards';
import {space} from '../../../theme';
import useAttempt from '../../../hooks/useAttempt';

/** The stands that have one's card from a swap, each with a way to take it back. */
export default function Holders() {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {format} = useTime();
  const {eventId} = useCurrentEvent();
  const {data} = useCardHoldersQuery({eventId});
  const [takeBack] = useTakeCardBackMutation();

  async function ask({exhibitorId, companyName: name}) {
    const isSure = await confirm({
      title: t('cards.holders.question', {name}),
      message: t('cards.holders.consequence'),
      confirmLabel: t('cards.holders.takeBack'),
      danger: true,
    });
    if (isSure) {
      attempt(takeBack({eventId, exhibitorId}).unwrap());
    }
  }

  return data?.items.length > 0 ? (
    <Card title={t('cards.holders.title')}>
      {data.items.map(holder => (
        <View key={holder.exhibitorId} style={styles.row}>
          <RowText
            label={holder.companyName}
            description={t('cards.contact.swapped', {
              date: format(holder.since, 'date'),
            })}
          />
          <Button
            compact
            variant="text"
            label={t('cards.holders.takeBack')}
            aria-label={`${t('cards.holders.takeBack')}: ${holder.companyName}`}
            onPress={() => ask(holder)}
          />
        </View>
      ))}
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
});
