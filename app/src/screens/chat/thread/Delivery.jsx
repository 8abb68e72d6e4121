import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/mini/CheckIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import ExclamationCircleIcon from 'react-native-heroicons/mini/ExclamationCircleIcon';
import Button from '../../../components/ui/Button';
import {confirm} from '../../../components/ui/confirm';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import useTime from '../../../hooks/useTime';
import {chat} from '../../../store/chat';
import {colors, space} from '../../../theme';

const MARKS = {
  queued: {icons: [ClockIcon], color: 'muted'},
  sending: {icons: [ClockIcon], color: 'muted'},
  sent: {icons: [CheckIcon], color: 'primary'},
  read: {icons: [CheckIcon, CheckIcon], color: 'success'},
  failed: {icons: [ExclamationCircleIcon], color: 'danger'},
};

function Refused({message: {clientId, refusal}}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const explain = failure => toast.error(errorText(failure));
  const hasLostFile = Object.keys(refusal.fields ?? {}).some(name =>
    name.startsWith('attachment'),
  );

  async function remove() {
    const isWanted = await confirm({
      danger: true,
      title: t('chat.message.deleteTitle'),
      message: t('chat.message.deleteHint'),
      confirmLabel: t('chat.delete'),
    });
    if (isWanted) {
      await chat().outbox.remove(clientId).catch(explain);
    }
  }

  return (
    <View style={styles.refused}>
      <Text role="alert" variant="caption" color="muted">
        {hasLostFile ? t('chat.message.fileExpired') : errorText(refusal)}
      </Text>
      <View style={styles.line}>
        <Button
          compact
          variant="text"
          label={t('chat.delete')}
          onPress={remove}
        />
        <Button
          compact
          variant="tonal"
          label={t('common.retry')}
          onPress={() => chat().outbox.retry(clientId).catch(explain)}
        />
      </View>
    </View>
  );
}

/** Under a bubble: its time, and for the viewer's own side how far it has got. */
export default function Delivery({message, state}) {
  const {t} = useTranslation();
  const {format} = useTime();
  const mark = MARKS[state];
  const label = state && t(`chat.state.${state}`);
  const isSpelledOut = state === 'queued' || state === 'failed';
  return (
    <>
      <View style={[styles.line, styles.meta]}>
        <Text
          variant="tag"
          weight={isSpelledOut ? 600 : 400}
          color={isSpelledOut ? mark.color : 'muted'}>
          {isSpelledOut ? label : format(message.createdAt, 'time')}
        </Text>
        {mark && (
          <View
            style={styles.marks}
            {...(!isSpelledOut && {
              accessible: true,
              role: 'img',
              'aria-label': label,
            })}>
            {mark.icons.map((icon, index) => (
              <View key={index} style={index > 0 && styles.second}>
                <Icon icon={icon} size={14} color={colors[mark.color]} />
              </View>
            ))}
          </View>
        )}
      </View>
      {state === 'failed' && <Refused message={message} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  meta: {paddingTop: space.xs, paddingHorizontal: space.xs},
  marks: {flexDirection: 'row'},
  second: {marginStart: -9},
  refused: {
    alignItems: 'flex-end',
    gap: space.xs,
    maxWidth: '82%',
    paddingHorizontal: space.xs,
  },
});
