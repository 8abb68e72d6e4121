import {StyleSheet, View} from 'react-native';
import {radii, space, tones} from '../../theme';
import Icon from './Icon';
import Text from './Text';

export default function Tag({label, icon, tone = 'neutral', style}) {
  const {fill, text} = tones[tone];
  return (
    <View style={[styles.tag, {backgroundColor: fill}, style]}>
      {icon && <Icon icon={icon} size={14} color={text} />}
      <Text userText variant="tag" style={[styles.label, {color: text}]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radii.md,
  },
  label: {flexShrink: 1},
});
