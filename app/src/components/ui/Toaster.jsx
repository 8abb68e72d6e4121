import {useEffect, useSyncExternalStore} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import useReducedMotion from '../../hooks/useReducedMotion';
import {colors, radii, shadows, sizes, space, tones} from '../../theme';
import Icon from './Icon';
import Text from './Text';
import {shownToast} from './toast';
import {iconOfTone} from './toneIcons';

const SLIDE = {type: 'timing', duration: 300};
const AT_ONCE = {type: 'timing', duration: 0};

const CONFIG = {
  notice: ({isVisible, props: {tone, message}}) =>
    isVisible && (
      <View
        role="alert"
        style={[styles.toast, {backgroundColor: tones[tone].text}]}>
        <Icon
          icon={iconOfTone(tone)}
          size={sizes.icon}
          color={colors.onPrimary}
        />
        <Text variant="label" color="onPrimary" style={styles.message}>
          {message}
        </Text>
      </View>
    ),
};

export default function Toaster() {
  const {top} = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const shown = useSyncExternalStore(shownToast.subscribe, shownToast.get);

  useEffect(() => {
    if (!shown) {
      return;
    }
    Toast.show({
      type: 'notice',
      props: shown,
      autoHide: false,
      onHide: () => shownToast.set(null),
    });
    AccessibilityInfo.announceForAccessibility(shown.message);
    // The library's own timer would outlive a sheet that closes under its toast.
    const timer = setTimeout(Toast.hide, shown.duration);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <Toast
      // Without it the library's own toast waits off screen, and takes the keyboard's focus.
      type="notice"
      config={CONFIG}
      animationConfig={isStill ? AT_ONCE : SLIDE}
      topOffset={top + space.md}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '90%',
    maxWidth: 480,
    padding: space.lg,
    borderRadius: radii.md,
    ...shadows.dialog,
  },
  message: {flex: 1},
});
