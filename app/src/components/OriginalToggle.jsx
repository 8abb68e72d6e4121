import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import {space} from '../theme';
import Button from './ui/Button';

/** Turns a translated text to its original and back. It takes the `toggle` of `useOriginal`. */
export default function OriginalToggle({isOffered, isOriginal, onChange}) {
  const {t} = useTranslation('app');
  return (
    isOffered && (
      <Button
        compact
        variant="text"
        icon={LanguageIcon}
        label={t(
          isOriginal
            ? 'common.translate.showTranslation'
            : 'common.translate.showOriginal',
        )}
        onPress={() => onChange(!isOriginal)}
        style={styles.toggle}
      />
    )
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start', marginStart: -space.md},
});
