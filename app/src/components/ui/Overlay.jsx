import {useEffect, useState} from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useDirection from '../../hooks/useDirection';
import useReducedMotion from '../../hooks/useReducedMotion';
import {rootProps} from '../../platform/direction';
import {colors, radii, shadows, space} from '../../theme';

/**
 * A box over a scrim, in a window of its own. It animates itself, because iOS cannot open
 * one modal while another is still sliding away.
 */
export default function Overlay({
  label,
  onClose,
  docked,
  above,
  style,
  children,
}) {
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isStill ? 0 : space.xxxl));

  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return rise.stop;
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <View {...rootProps(direction)}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View
            style={[
              styles.place,
              docked ? styles.docked : styles.centred,
              {paddingTop: insets.top + space.xxl},
            ]}>
            <Animated.View
              onAccessibilityEscape={onClose}
              style={[styles.box, style, {transform: [{translateY: offset}]}]}>
              {children}
            </Animated.View>
            {/* Last, so that the keyboard's focus starts in the box. */}
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </KeyboardAvoidingView>
        {above}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  place: {flex: 1, alignItems: 'center'},
  docked: {justifyContent: 'flex-end'},
  centred: {justifyContent: 'center', padding: space.xxl},
  box: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.dialog,
  },
});
