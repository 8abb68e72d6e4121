import {StyleSheet, useWindowDimensions} from 'react-native';
import Button from '../../../components/ui/Button';
import Text from '../../../components/ui/Text';
import PersonRow from '../parts/PersonRow';
import useSwapWith from '../swap/useSwapWith';

// Below this width the button would leave a name no room.
const BESIDE_FROM = 375;

export default function ListedPerson({person, reason}) {
  const {userId, name, exhibitorId} = person;
  const {label, disabled, onPress} = useSwapWith({
    userId,
    name,
    isStaff: Boolean(exhibitorId),
  });
  const {width, fontScale} = useWindowDimensions();
  const isBeside = width / fontScale >= BESIDE_FROM;
  const button = (
    <Button
      compact
      variant="tonal"
      aria-label={`${label}: ${name}`}
      style={isBeside && styles.button}
      {...{label, disabled, onPress}}
    />
  );
  return (
    <PersonRow
      card={person}
      end={isBeside && button}
      footer={!isBeside && button}>
      {Boolean(reason) && (
        <Text variant="caption" weight={600} color="info">
          {reason}
        </Text>
      )}
    </PersonRow>
  );
}

const styles = StyleSheet.create({button: {maxWidth: '38%'}});
