import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import Button from '../../components/ui/Button';
import Icon from '../../components/ui/Icon';
import Text from '../../components/ui/Text';
import Texture from '../../components/ui/Texture';
import {colors, radii, space} from '../../theme';

/**
 * The 16:9 area of a video. `notice` is `{title, hint, icon, busy, action}`: it stands in for
 * the picture, or covers `children`. The area grows if its words need more room.
 */
export default function Frame({notice, children}) {
  return (
    <View style={[styles.frame, children && styles.behindPicture]}>
      <View style={styles.shape} />
      {children || <Texture />}
      {notice && (
        <View role="status" style={[styles.notice, children && styles.veil]}>
          {notice.busy ? (
            <View aria-hidden>
              <ActivityIndicator color={colors.onPrimary} />
            </View>
          ) : (
            <Icon icon={notice.icon} size={36} color={colors.onPrimary} />
          )}
          <Text centered variant="subheading" color="onPrimary">
            {notice.title}
          </Text>
          {Boolean(notice.hint) && (
            <Text centered color="onPrimaryMuted">
              {notice.hint}
            </Text>
          )}
          {notice.action && (
            <Button compact variant="tonal" {...notice.action} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  behindPicture: {backgroundColor: colors.primaryDark},
  shape: {width: '100%', aspectRatio: 16 / 9, alignSelf: 'flex-start'},
  notice: {
    width: '100%',
    marginStart: '-100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  veil: {backgroundColor: colors.primaryDark},
});
