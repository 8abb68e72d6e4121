import {useTranslation} from 'react-i18next';
import {Linking, Modal, ScrollView, StyleSheet, View} from 'react-native';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '../../../components/ui/IconButton';
import Picture from '../../../components/ui/Picture';
import Text from '../../../components/ui/Text';
import useDirection from '../../../hooks/useDirection';
import useFileSource from '../../../hooks/useFileSource';
import {rootProps} from '../../../platform/direction';
import {colors, space} from '../../../theme';

export default function PictureViewer({attachment: {url, name}, onClose}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const direction = useDirection();
  const source = useFileSource(url);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <View {...rootProps(direction)}>
        <View
          style={[
            styles.viewer,
            {paddingTop: insets.top, paddingBottom: insets.bottom},
          ]}>
          <View style={styles.bar}>
            <IconButton
              variant="onNavy"
              icon={XMarkIcon}
              label={t('common.close')}
              onPress={onClose}
            />
            <Text
              userText
              variant="rowTitle"
              color="onPrimary"
              numberOfLines={1}
              style={styles.fill}>
              {name}
            </Text>
            <IconButton
              variant="onNavy"
              icon={ArrowTopRightOnSquareIcon}
              label={t('chat.message.openPicture')}
              onPress={() => Linking.openURL(source.uri)}
            />
          </View>
          <ScrollView maximumZoomScale={4} contentContainerStyle={styles.fill}>
            <Picture
              uri={source?.uri}
              label={name}
              fit="contain"
              fallback={
                <Text color="onPrimary">{t('common.ui.loadFailed')}</Text>
              }
              style={styles.picture}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: colors.primaryDark},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
  },
  fill: {flex: 1},
  picture: {flex: 1, backgroundColor: colors.clear},
});
