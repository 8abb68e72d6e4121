import {StyleSheet, View} from 'react-native';
import {radii, tones} from '../../theme';
import Icon from './Icon';

export default function IconDisc({icon, tone = 'brand', size = 40, style}) {
  const {fill, text} = tones[tone];
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: fill},
        style,
      ]}>
      <Icon icon={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
