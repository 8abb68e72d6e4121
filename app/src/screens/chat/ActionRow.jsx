import {StyleSheet} from 'react-native';
import IconDisc from '../../components/ui/IconDisc';
import RowText from '../../components/ui/RowText';
import Tappable from '../../components/ui/Tappable';
import {colors, radii, space} from '../../theme';

export default function ActionRow({icon, tone, label, ...props}) {
  return (
    <Tappable style={styles.row} {...props}>
      <IconDisc icon={icon} tone={tone} size={36} style={styles.icon} />
      <RowText label={label} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  icon: {borderRadius: radii.input},
});
