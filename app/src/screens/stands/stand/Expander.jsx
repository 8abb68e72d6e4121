import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/ui/Button';
import {space} from '../../../theme';

/** Opens and closes the rest of a section. `label` says what opening shows. */
export default function Expander({label, isOpen, onChange}) {
  const {t} = useTranslation();
  return (
    <Button
      compact
      variant="text"
      aria-expanded={isOpen}
      label={isOpen ? t('stands.stand.less') : label}
      onPress={() => onChange(!isOpen)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {marginVertical: -space.sm}});
