import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {sizes, space} from '../../theme';
import BackButton from './BackButton';
import HeaderBand from './HeaderBand';
import Text from './Text';

// Any narrower, and buttons leave too little room for a long word of the title.
const LARGE_TITLE_FROM = 360;

export default function Header({
  title,
  subtitle,
  onBack,
  actions,
  flat,
  style,
  children,
}) {
  const isCramped = useWindowDimensions().width < LARGE_TITLE_FROM && actions;
  return (
    <HeaderBand flat={flat} style={style}>
      <View style={styles.row}>
        {onBack && <BackButton onPress={onBack} />}
        <View style={styles.titles}>
          <Text
            userText
            heading={1}
            variant={isCramped ? 'subheading' : 'title'}
            weight={700}
            color="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              userText
              color="onPrimaryMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
  },
  titles: {flex: 1},
});
