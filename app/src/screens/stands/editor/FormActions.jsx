import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import {useFormContext} from '../../../components/ui/formContext';
import Text from '../../../components/ui/Text';
import useOnline from '../../../hooks/useOnline';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';

/**
 * The buttons that send the form, as `[{label, variant?, before?}]`, and why they may not.
 * `before` runs first, so that the form knows which was pressed.
 */
export default function FormActions({actions, isUploading, hasConflicts}) {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const isWide = useWide();
  const {isSubmitting, isValid, submitCount} = useFormikContext();
  const {submit, errorMessage} = useFormContext();
  const [pressed, setPressed] = useState(null);
  // The field at fault may be out of sight, or under another tab.
  const problem =
    errorMessage || (submitCount > 0 && !isValid && t('errors.invalid'));

  function send({label, before}) {
    if (!isSubmitting) {
      setPressed(label);
      before?.();
      submit();
    }
  }

  return (
    <>
      {Boolean(problem) && isOnline && !hasConflicts && (
        <Banner tone="danger" message={problem} />
      )}
      {isUploading && (
        <Text centered variant="caption" color="muted">
          {t('stands.editor.waitForUpload')}
        </Text>
      )}
      <View style={styles.row}>
        {actions.map(action => (
          <Button
            key={action.label}
            label={action.label}
            variant={action.variant}
            busy={isSubmitting && pressed === action.label}
            disabled={!isOnline || isUploading || hasConflicts}
            onPress={() => send(action)}
            style={[
              isWide ? styles.natural : styles.sharing,
              action.variant && styles.yielding,
            ]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'flex-end', gap: space.md},
  natural: {minWidth: 180},
  sharing: {flexGrow: 1, paddingHorizontal: space.md},
  // The main action keeps its label on one line.
  yielding: {flexShrink: 1},
});
