import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useWide from '../../hooks/useWide';
import {colors, radii, sizes, space} from '../../theme';
import BackButton from './BackButton';
import HallArt from './HallArt';
import Text from './Text';
import Texture from './Texture';
import Wordmark from './Wordmark';

// On a shorter phone the form needs the room more than the picture does.
const ART_FROM_HEIGHT = 700;

export default function SignInPanel({
  title,
  subtitle,
  corner,
  onBack,
  children,
}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useWide();
  const hasRoomForArt = useWindowDimensions().height >= ART_FROM_HEIGHT;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, isWide && styles.widePage]}>
        <View
          role="banner"
          style={[
            styles.stage,
            isWide && styles.wideStage,
            {marginTop: insets.top},
          ]}>
          {!isWide && !hasRoomForArt && <Texture />}
          <View style={styles.bar}>
            {onBack && <BackButton onPress={onBack} />}
            <Wordmark style={styles.wordmark} />
            {corner}
          </View>
          {(isWide || hasRoomForArt) && (
            <HallArt style={isWide ? styles.wideArt : styles.art} />
          )}
          {isWide && (
            <Text
              centered
              variant="display"
              weight={600}
              color="onPrimary"
              style={styles.tagline}>
              {t('common.ui.tagline')}
            </Text>
          )}
        </View>
        <View
          role="main"
          style={[
            styles.panel,
            isWide ? styles.widePanel : styles.risingPanel,
            {paddingBottom: insets.bottom + space.xxl},
          ]}>
          <View style={styles.form}>
            <View style={styles.titles}>
              <Text centered heading={1} variant="display">
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text centered variant="input" color="muted">
                  {subtitle}
                </Text>
              )}
            </View>
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.primary},
  page: {flexGrow: 1},
  widePage: {flexDirection: 'row'},
  stage: {gap: space.sm, padding: space.lg},
  wideStage: {flex: 1, gap: space.xxl, padding: space.xxxl},
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
  },
  wordmark: {flexGrow: 1},
  art: {height: 200},
  wideArt: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 760,
    minHeight: 240,
  },
  tagline: {marginBottom: space.xxxl},
  panel: {
    alignItems: 'center',
    padding: space.xl,
    paddingTop: space.xxl,
    backgroundColor: colors.surface,
  },
  risingPanel: {
    flexGrow: 1,
    borderTopStartRadius: radii.panel,
    borderTopEndRadius: radii.panel,
  },
  widePanel: {
    justifyContent: 'center',
    width: '42%',
    margin: space.lg,
    borderRadius: radii.panel,
  },
  form: {gap: space.lg, width: '100%', maxWidth: 400},
  titles: {gap: space.xs, marginBottom: space.xs},
});
