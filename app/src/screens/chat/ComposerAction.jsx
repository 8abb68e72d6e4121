import {StyleSheet} from 'react-native';
import IconDisc from '../../components/ui/IconDisc';
import Tappable from '../../components/ui/Tappable';
import Text from '../../components/ui/Text';
import {radii, space} from '../../theme';

/** A tile in the sheet behind the composer's plus. */
export default function ComposerAction({icon, tone, label, ...props}) {
  return (
    <Tappable style={styles.tile} {...props}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Text centered weight={500}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: space.sm,
    width: '33.3%',
    padding: space.sm,
    borderRadius: radii.md,
  },
});
