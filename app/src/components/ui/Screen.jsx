import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useBottomInset from '../../hooks/useBottomInset';
import {colors, space} from '../../theme';
import {ScreenWidthContext, columnStyle} from './screenWidth';

const BACKGROUNDS = {
  page: colors.page,
  surface: colors.surface,
  navy: colors.primary,
};

export default function Screen({
  header,
  footer,
  background = 'page',
  width = 'wide',
  scroll = true,
  padded = scroll,
  style,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const column = columnStyle(width);
  const content = [styles.content, padded && [column, styles.padded], style];
  const frame = {
    backgroundColor: BACKGROUNDS[background],
    paddingTop: header ? 0 : insets.top,
    // A phone on its side has its notch at either edge.
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <ScreenWidthContext value={width}>
      {/* Android needs the padding too: edge to edge, its window no longer shrinks for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, frame]}>
        {header}
        {scroll ? (
          <ScrollView
            role="main"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              !footer && {paddingBottom: bottomInset},
            ]}>
            <View style={[column, content]}>{children}</View>
          </ScrollView>
        ) : (
          <View role="main" style={[styles.fill, content]}>
            {children}
          </View>
        )}
        {footer && (
          <View style={[column, styles.footer, {marginBottom: bottomInset}]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </ScreenWidthContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1},
  padded: {gap: space.lg, padding: space.lg},
  footer: {
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
});
