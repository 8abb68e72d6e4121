import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import IconDisc from '../../components/ui/IconDisc';
import Tappable from '../../components/ui/Tappable';
import Text from '../../components/ui/Text';
import useTime from '../../hooks/useTime';
import {colors, radii, shadows, space} from '../../theme';

const TONES = {accepted: 'success', declined: 'danger', cancelled: 'neutral'};

/** One change to a meeting, in the thread between its two sides. */
export default function MeetingNote({message: {meeting}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatWithZone} = useTime();
  const {id, change, slots, chosenSlot, topic, reason} = meeting;
  const times = chosenSlot && change !== 'offered' ? [chosenSlot] : slots;
  return (
    <Tappable
      style={styles.note}
      onPress={() => navigation.navigate('Meeting', {meetingId: id})}>
      <IconDisc icon={CalendarDaysIcon} tone={TONES[change]} size={40} />
      <View style={styles.words}>
        <Text weight={700}>{t(`meetings.note.${change}`)}</Text>
        {times.map(slot => (
          <Text key={slot} variant="caption" color="muted">
            {formatWithZone(slot)}
          </Text>
        ))}
        {Boolean(reason || topic) && (
          <Text userText variant="caption">
            {reason || topic}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  words: {flexShrink: 1},
});
