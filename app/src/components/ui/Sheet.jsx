import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useWide from '../../hooks/useWide';
import {colors, sizes, space} from '../../theme';
import IconButton from './IconButton';
import Notices from './Notices';
import Overlay from './Overlay';
import Text from './Text';

export default function Sheet({
  visible,
  onClose,
  title,
  footer,
  scroll = true,
  tall,
  children,
}) {
  const {t} = useTranslation();
  const isDocked = !useWide();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Overlay
      label={title}
      docked={isDocked}
      onClose={onClose}
      above={<Notices inModal />}
      style={[
        styles.sheet,
        tall && styles.tall,
        isDocked && [styles.docked, {paddingBottom: insets.bottom}],
      ]}>
      <View style={styles.head}>
        <Text userText heading={2} variant="subheading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={XMarkIcon}
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {maxWidth: sizes.content.form},
  tall: {height: 680},
  docked: {borderBottomStartRadius: 0, borderBottomEndRadius: 0},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 10,
    paddingStart: space.xl,
    paddingEnd: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: {flex: 1},
  content: {gap: space.md, padding: space.xl},
  footer: {
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
