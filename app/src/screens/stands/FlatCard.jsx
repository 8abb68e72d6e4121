import {StyleSheet, View} from 'react-native';
import {readableTextOn} from '@exhibition/rules/colours';
import Text from '../../components/ui/Text';
import {radii, space} from '../../theme';

/** A stand's name as a sign in its two colours, for wherever it has no picture. */
export default function FlatCard({stand, variant = 'heading'}) {
  const {companyName, colorPrimary, colorSecondary} = stand;
  return (
    <View aria-hidden style={[styles.card, {backgroundColor: colorPrimary}]}>
      <View style={[styles.ring, {borderColor: colorSecondary}]} />
      <View style={styles.sign}>
        <Text
          userText
          centered
          variant={variant}
          numberOfLines={3}
          style={{color: readableTextOn(colorPrimary)}}>
          {companyName}
        </Text>
        <View style={[styles.rule, {backgroundColor: colorSecondary}]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // Mostly outside the card, so that it stays clear of the name.
  ring: {
    position: 'absolute',
    bottom: -76,
    end: -76,
    width: 136,
    height: 136,
    borderWidth: 18,
    borderRadius: radii.pill,
  },
  sign: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xxxl,
  },
  rule: {width: 44, height: 4, borderRadius: radii.pill},
});
