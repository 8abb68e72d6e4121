import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

export default function EmptyState({icon, title, hint, action, style}) {
  return (
    <View style={[styles.state, style]}>
      {icon && <IconDisc icon={icon} size={88} style={styles.icon} />}
      <Text centered heading={2} variant="subheading">
        {title}
      </Text>
      {Boolean(hint) && (
        <Text centered color="muted">
          {hint}
        </Text>
      )}
      {action && <Button compact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: 400,
    padding: space.xxxl,
  },
  icon: {marginBottom: space.sm},
  action: {marginTop: space.md},
});
