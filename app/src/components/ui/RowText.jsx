import {StyleSheet, View} from 'react-native';
import Text from './Text';

/** The label of a row and the description under it, taking the room that its controls leave. */
export default function RowText({label, description, onNavy, weight}) {
  return (
    <View style={styles.words}>
      <Text
        userText
        variant={onNavy ? 'rowTitle' : 'label'}
        weight={weight}
        color={onNavy ? 'onPrimary' : 'text'}>
        {label}
      </Text>
      {Boolean(description) && (
        <Text
          userText
          variant="pill"
          weight={400}
          color={onNavy ? 'onPrimaryMuted' : 'muted'}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({words: {flex: 1, gap: 2}});
