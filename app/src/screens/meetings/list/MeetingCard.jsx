import {StyleSheet, View} from 'react-native';
import {openSlots, timeOf} from '@exhibition/rules/meetings';
import Card from '../../../components/ui/Card';
import {colors, radii, space} from '../../../theme';
import {otherSide} from '../parts/otherSide';
import SlotTimes from '../parts/SlotTimes';
import Summary from '../parts/Summary';

export default function MeetingCard({meeting, section, userId, now, onPress}) {
  const isOpen = section === 'answer' || section === 'waiting';
  const slots = isOpen ? openSlots(meeting, now) : [timeOf(meeting)];
  return (
    <Card onPress={onPress} style={styles.card}>
      <Summary {...{meeting, userId, now}} />
      {slots.map(slot => (
        <View key={slot} style={styles.slot}>
          <SlotTimes
            slot={slot}
            minutes={meeting.minutes}
            theirZone={otherSide(meeting, userId).zone}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.sheet},
  slot: {
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
