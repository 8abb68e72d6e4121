import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {
  useAnswerSwapMutation,
  useSwapRequestsQuery,
} from '../../../store/cards';
import {space} from '../../../theme';
import Person from '../parts/Person';
import useAttempt from '../../../hooks/useAttempt';

function Request({request}) {
  const {t} = useTranslation();
  const {describe} = useAttempt();
  const {eventId, live} = useCurrentEvent();
  const [answerSwap, {isLoading, originalArgs}] = useAnswerSwapMutation();

  async function send(answer) {
    const {error} = await answerSwap({eventId, id: request.id, answer});
    if (error) {
      toast.error(
        error.error === 'not_found'
          ? t('cards.requests.gone')
          : describe(error),
      );
    } else if (answer === 'accept') {
      toast.success(t('cards.swap.done'));
    }
  }

  const button = (answer, props) => (
    <Button
      compact
      label={t(`cards.requests.answer.${answer}`)}
      aria-label={`${t(`cards.requests.answer.${answer}`)}: ${request.name}`}
      busy={isLoading && originalArgs.answer === answer}
      onPress={() => send(answer)}
      style={styles.button}
      {...props}
    />
  );

  return (
    <View style={styles.request}>
      <Person card={request}>
        {Boolean(request.exhibitorId) && (
          <Tag tone="brand" label={t('cards.requests.toStand')} />
        )}
      </Person>
      <View style={styles.buttons}>
        {button('decline', {variant: 'tonal'})}
        {button('accept', {disabled: !live})}
      </View>
    </View>
  );
}

export default function IncomingRequests() {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const {data} = useSwapRequestsQuery({eventId});
  return data?.incoming.length > 0 ? (
    <Card title={t('cards.requests.incoming')}>
      <Text color="muted">{t('cards.requests.incomingHint')}</Text>
      {data.incoming.map(request => (
        <Request key={request.id} request={request} />
      ))}
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  request: {gap: space.sm, paddingTop: space.xs},
  buttons: {flexDirection: 'row', gap: space.sm},
  button: {flex: 1},
});
