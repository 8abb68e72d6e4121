import {StyleSheet} from 'react-native';
import IconDisc from '../../components/ui/IconDisc';
import Tappable from '../../components/ui/Tappable';
import Text from '../../components/ui/Text';
import {radii, space} from '../../theme';

/** The least that its label needs. */
export const DISC_WIDTH = 80;

/** One of the equal actions on a stand's or a product's page. */
export default function ActionDisc({icon, label, tone, ...props}) {
  return (
    <Tappable style={styles.action} {...props}>
      <IconDisc icon={icon} tone={tone} size={50} />
      <Text
        centered
        variant="pill"
        weight={500}
        color="primary"
        style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexBasis: DISC_WIDTH,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radii.md,
  },
  label: {alignSelf: 'stretch'},
});
