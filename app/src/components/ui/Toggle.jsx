import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {colors} from '../../theme';

/** Shows a state only: the row around it is the control. */
export default function Toggle({checked}) {
  return (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={checked}
        thumbColor={colors.surface}
        trackColor={TRACK}
        ios_backgroundColor={TRACK.false}
      />
    </View>
  );
}

const TRACK = {true: colors.online, false: colors.outline};

const styles = StyleSheet.create({inert: {pointerEvents: 'none'}});
