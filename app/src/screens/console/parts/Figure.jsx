import {StyleSheet} from 'react-native';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import useFormats from '../../../hooks/useFormats';

/** A count with its meaning. */
export default function Figure({label, value}) {
  const {number} = useFormats();
  return (
    <Card style={styles.figure}>
      <Text variant="display">{number(value)}</Text>
      <Text color="muted">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1, gap: 0}});
