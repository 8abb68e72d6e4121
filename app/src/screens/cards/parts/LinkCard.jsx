import {StyleSheet} from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import Card from '../../../components/ui/Card';
import DirectedIcon from '../../../components/ui/DirectedIcon';
import IconDisc from '../../../components/ui/IconDisc';
import RowText from '../../../components/ui/RowText';

/** A card that leads to another screen. */
export default function LinkCard({icon, label, description, onPress}) {
  return (
    <Card onPress={onPress} style={styles.row}>
      <IconDisc icon={icon} size={50} />
      <RowText weight={600} label={label} description={description} />
      <DirectedIcon icon={ChevronRightIcon} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: 14},
});
