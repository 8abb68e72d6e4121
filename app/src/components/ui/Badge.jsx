import {StyleSheet, View} from 'react-native';
import useFormats from '../../hooks/useFormats';
import {colors, radii, space, tones} from '../../theme';
import Text from './Text';

const MOST_SHOWN = 99;

export default function Badge({count, tone = 'danger', style}) {
  const {number} = useFormats();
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
        {count > MOST_SHOWN ? `${number(MOST_SHOWN)}+` : number(count)}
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
