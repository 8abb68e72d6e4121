import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import ArrowLeftIcon from 'react-native-heroicons/outline/ArrowLeftIcon';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import SolidHeartIcon from 'react-native-heroicons/solid/HeartIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {readableTextOn} from '@exhibition/rules/colours';
import DirectedIcon from '../../../components/ui/DirectedIcon';
import Icon from '../../../components/ui/Icon';
import {columnStyle} from '../../../components/ui/screenWidth';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import {colors, radii, sizes, space} from '../../../theme';

function RoundButton({icon, ink, directed, ...props}) {
  const Glyph = directed ? DirectedIcon : Icon;
  return (
    <Tappable
      onNavy={ink === colors.onPrimary}
      style={[styles.button, {borderColor: `${ink}70`}]}
      {...props}>
      <Glyph icon={icon} size={22} color={ink} />
    </Tappable>
  );
}

/** The head of a stand's pages, in its colour. `saving` is `{label, isSaved, toggle}`. */
export default function TopBar({stand, saving, onShare}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {top} = useSafeAreaInsets();
  const ink = readableTextOn(stand.colorPrimary);
  return (
    <View
      role="banner"
      style={{paddingTop: top, backgroundColor: stand.colorPrimary}}>
      {isFocused && ink !== colors.onPrimary && (
        <StatusBar barStyle="dark-content" />
      )}
      <View style={[columnStyle('wide'), styles.row]}>
        <RoundButton
          directed
          icon={ArrowLeftIcon}
          ink={ink}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Text
          userText
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={[styles.title, {color: ink}]}>
          {stand.companyName}
        </Text>
        {stand.published && (
          <>
            <RoundButton
              icon={saving.isSaved ? SolidHeartIcon : HeartIcon}
              ink={ink}
              label={saving.label}
              onPress={saving.toggle}
            />
            <RoundButton
              icon={ShareIcon}
              ink={ink}
              label={t('stands.share.action')}
              onPress={onShare}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  title: {flex: 1, marginHorizontal: space.xs},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.target,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
