import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import Text from './Text';

export default function SettingsGroup({title, style, children}) {
  return (
    <View style={[styles.group, style]}>
      {Boolean(title) && (
        <Text heading={2} variant="label" weight={700} color="onPrimaryMuted">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({group: {gap: 10, marginBottom: space.md}});
