import {StyleSheet} from 'react-native';
import Button from '../../../components/ui/Button';
import Text from '../../../components/ui/Text';
import PersonRow from '../parts/PersonRow';
import useSwapWith from '../swap/useSwapWith';

export default function ListedPerson({person, reason}) {
  const {userId, name, exhibitorId} = person;
  const {label, disabled, onPress} = useSwapWith({
    userId,
    name,
    isStaff: Boolean(exhibitorId),
  });
  const button = (
    <Button
      compact
      variant="tonal"
      aria-label={`${label}: ${name}`}
      style={styles.button}
      {...{label, disabled, onPress}}
    />
  );
  return (
    <PersonRow card={person} end={button}>
      {Boolean(reason) && (
        <Text variant="caption" weight={600} color="info">
          {reason}
        </Text>
      )}
    </PersonRow>
  );
}

const styles = StyleSheet.create({button: {maxWidth: '38%'}});
