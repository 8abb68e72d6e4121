import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/mini/CheckIcon';
import {spanOf} from '@exhibition/rules/meetings';
import Icon from '../../../components/ui/Icon';
import Tappable from '../../../components/ui/Tappable';
import {colors, radii, sizes, space} from '../../../theme';
import Clashes from '../../seminars/parts/Clashes';
import useAgenda from '../../seminars/useAgenda';
import SlotTimes from './SlotTimes';

/** A slot to choose. `role` is `radio` or `checkbox`, and the rest goes to `SlotTimes`. */
export default function SlotRow({role, selected, onPress, ...times}) {
  const seminars = useAgenda().filter(({seminar}) => seminar);
  const {start, end} = spanOf(times.slot, times.minutes);
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.chosenRow]}>
      <SlotTimes {...times}>
        <Clashes entry={{startsAt: start, endsAt: end}} agenda={seminars} />
      </SlotTimes>
      <View
        style={[
          styles.mark,
          role === 'radio' && styles.round,
          selected && styles.chosenMark,
        ]}>
        {selected && (
          <Icon icon={CheckIcon} size={16} color={colors.onPrimary} />
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  chosenRow: {borderColor: colors.primary, backgroundColor: colors.tint},
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.icon,
    height: sizes.icon,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 6,
  },
  round: {borderRadius: radii.pill},
  chosenMark: {borderColor: colors.primary, backgroundColor: colors.primary},
});
