import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import IconDisc from './IconDisc';
import Overlay from './Overlay';
import Text from './Text';

/** The look that Dialog and `confirm` share. */
export default function DialogBox({
  onClose,
  title,
  message,
  icon,
  tone,
  actions,
  above,
  children,
}) {
  return (
    <Overlay
      label={title}
      onClose={onClose}
      above={above}
      style={styles.dialog}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {icon && (
          <IconDisc icon={icon} tone={tone} size={72} style={styles.icon} />
        )}
        <View style={styles.words}>
          <Text centered heading={2} variant="heading">
            {title}
          </Text>
          {Boolean(message) && (
            <Text centered variant="input" color="muted">
              {message}
            </Text>
          )}
        </View>
        {children}
        {actions && <View style={styles.actions}>{actions}</View>}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {maxWidth: 380},
  content: {gap: space.lg, padding: space.xxl},
  icon: {alignSelf: 'center'},
  words: {gap: space.sm},
  // Stacked, so that no translation is too long.
  actions: {gap: space.sm, marginTop: space.xs},
});
