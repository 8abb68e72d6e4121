import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';

/** A count with its meaning. */
export default function Figure({label, value}) {
  const {i18n} = useTranslation();
  return (
    <Card style={styles.figure}>
      <Text variant="display">{value.toLocaleString(i18n.language)}</Text>
      <Text color="muted">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1, gap: 0}});
