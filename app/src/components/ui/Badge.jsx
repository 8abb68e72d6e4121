import {StyleSheet, View} from 'react-native';
import {colors, radii, space, tones} from '../../theme';
import Text from './Text';

const MOST_SHOWN = 99;

export default function Badge({count, tone = 'danger', style}) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, {backgroundColor: tones[tone].text}, style]}>
      <Text
        userText
        variant="tag"
        weight={700}
        color="onPrimary"
        maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
});
